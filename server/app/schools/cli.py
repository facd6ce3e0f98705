from typing import Annotated

import typer
from sqlalchemy import select

from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.vocabulary import Region
from app.schools import service
from app.schools.models import SCHOOL_NAME_LENGTH, School
from app.staff.invitations import InvitationError, invite_staff
from app.users.models import Role

schools = typer.Typer(name="schools", help="Manage schools.")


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
