from app.catalogue.importer import import_catalogue
from app.core.database import open_transaction
from app.core.provisioning import create_database, migrate_database
from app.core.settings import CONTENT_DIRECTORY


def prepare_database() -> None:
    """Create and migrate the database that DATABASE_URL names, and import the catalogue."""
    create_database()
    migrate_database()
    with open_transaction() as session:
        import_catalogue(session, CONTENT_DIRECTORY)


if __name__ == "__main__":
    prepare_database()
