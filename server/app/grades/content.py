from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentReader
from app.grades.schemas import QualificationCatalogue


def load_qualifications(reader: ContentReader) -> QualificationCatalogue:
    catalogue = reader.read_file("qualifications.yaml", QualificationCatalogue)
    known_ids = {qualification.id for qualification in catalogue.items}
    for index, qualification in enumerate(catalogue.items):
        for unknown_id in sorted(set(qualification.replaces) - known_ids):
            message = f"unknown qualification {unknown_id!r}"
            reader.report_problem(catalogue, f"items.{index}.replaces", message)
    return catalogue


QUALIFICATIONS = ContentDocument("qualifications", QualificationCatalogue, load_qualifications)
IMPORTERS = [QUALIFICATIONS.importer]
