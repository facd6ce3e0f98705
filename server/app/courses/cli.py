import typer
from rich.console import Console
from rich.progress import Progress

from app.courses.importing.commands import InputFile, open_import
from app.courses.importing.importer import ImportSummary, import_courses
from app.courses.importing.requirements import import_requirements

courses = typer.Typer(name="courses", help="Manage the course catalogue.")
requirements = typer.Typer(name="requirements", help="Manage published entry requirements.")


def format_summary(summary: ImportSummary) -> str:
    lines = [
        f"Imported {summary.course_count:,} courses at {summary.provider_count:,} providers.",
        f"  New: {summary.added_count:,}",
        f"  Withdrawn: {summary.withdrawn_count:,}",
        f"  With a tariff estimate: {summary.estimate_count:,}",
        f"  Without a subject: {summary.unclassified_count:,}",
        f"  League tables: {summary.league_table_count}",
    ]
    if summary.missing_tables:
        lines.append(f"  Optional tables not in the archive: {', '.join(summary.missing_tables)}")
    if summary.unknown_providers:
        lines.append("Shown by legal name until added to content/courses/providers.yaml:")
        lines += [f"  {item.ukprn} {item.legal_name}" for item in summary.unknown_providers]
    return "\n".join(lines)


@courses.command("import")
def import_course_file(file: InputFile) -> None:
    """Replace the catalogue with a Discover Uni zip, or add the courses of a CSV file."""
    with (
        open_import() as session,
        Progress(console=Console(stderr=True), transient=True) as progress,
    ):
        summary = import_courses(session, file, progress)
    typer.echo(format_summary(summary))


@requirements.command("import")
def import_requirement_file(file: InputFile) -> None:
    """Load published entry requirements from CSV. They replace the tariff estimates."""
    with open_import() as session:
        course_count = import_requirements(session, file)
    typer.echo(f"Imported requirements. Courses: {course_count:,}.")
