from typing import Annotated

import typer
from sqlalchemy import select

from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.vocabulary import Region
from app.schools import service
from app.schools.models import SCHOOL_NAME_LENGTH, School
from app.staff.invitations import INVITATION_LIFETIME, InvitationError, invite_staff
from app.users.models import Role

schools = typer.Typer(name="schools", help="Manage schools.")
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
        school = None if school_code is None else service.find_school_by_code(session, school_code)
        if school is None and not is_platform:
            raise typer.BadParameter(f"No school has the code {school_code!r}.")
        try:
            invite_staff(session, email, role, school, SystemClock().now())
        except InvitationError as error:
            raise typer.BadParameter(str(error)) from error
    typer.echo(f"Invited {email}. The link expires in {INVITATION_LIFETIME.days} days.")


@schools.command("create")
def create_school(
    name: str,
    region: Annotated[Region, typer.Option()],
    moderator_email: Annotated[str, typer.Option(help="Invited to moderate the school's chat.")],
) -> None:
    """Create the school NAME and invite its first moderator."""
    name = name.strip()
    if not 0 < len(name) <= SCHOOL_NAME_LENGTH:
        raise typer.BadParameter(f"NAME must have 1 to {SCHOOL_NAME_LENGTH} characters.")
    try:
        with open_transaction() as session:
            school = service.create_school(session, name, region)
            invite_staff(session, moderator_email, Role.MODERATOR, school, SystemClock().now())
    except InvitationError as error:
        raise typer.BadParameter(str(error), param_hint="--moderator-email") from error
    typer.echo(f"Created {school.name} with the code {school.code}. Invited {moderator_email}.")


@schools.command("list")
def list_schools() -> None:
    """Print each school's code, region and name."""
    with open_transaction() as session:
        for school in session.scalars(select(School).order_by(School.name)):
            typer.echo(f"{school.code}\t{school.region_code}\t{school.name}")
