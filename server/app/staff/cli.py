from typing import Annotated

import typer

from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.schools.service import find_school_by_code
from app.staff.invitations import INVITATION_LIFETIME, InvitationError, invite_staff
from app.users.models import Role

staff = typer.Typer(name="staff", help="Manage teachers and moderators.")


@staff.command("invite")
def send_invitation(
    email: str,
    role: Annotated[Role, typer.Option(metavar="teacher|moderator")],
    school_code: Annotated[str | None, typer.Option("--school", help="The school's code.")] = None,
    is_platform: Annotated[
        bool, typer.Option("--platform", help="Invite a moderator of every school.")
    ] = False,
) -> None:
    """Email a single-use link that creates a staff account for EMAIL."""
    if is_platform == (school_code is not None):
        raise typer.BadParameter("Give exactly one of --school and --platform.")
    with open_transaction() as session:
        school = None if school_code is None else find_school_by_code(session, school_code)
        if school is None and not is_platform:
            raise typer.BadParameter(f"No school has the code {school_code!r}.")
        try:
            invite_staff(session, email, role, school, SystemClock().now())
        except InvitationError as error:
            raise typer.BadParameter(str(error)) from error
    typer.echo(f"Invited {email}. The link expires in {INVITATION_LIFETIME.days} days.")
