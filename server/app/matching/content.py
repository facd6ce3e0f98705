from pydantic import Field

from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug
from app.matching.rules import Interest

CARDS_FILE_NAME = "matching/cards.yaml"


class InterestCard(ContentModel):
    id: Slug
    interest: Interest
    art: ArtName
    text: str = Field(min_length=1, max_length=80)


def load_cards(reader: ContentReader) -> list[InterestCard]:
    cards = reader.read_items(CARDS_FILE_NAME, InterestCard)
    for interest in sorted(set(Interest) - {card.interest for card in cards}):
        reader.problems.append(f"{CARDS_FILE_NAME}: interest: no card has the value {interest}")
    return cards


INTEREST_CARDS = ContentDocument("interest_cards", list[InterestCard], load_cards)
IMPORTERS = [INTEREST_CARDS.importer]
