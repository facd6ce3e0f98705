from collections import defaultdict

from rapidfuzz import fuzz, process
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.courses.content import COURSE_REFERENCE
from app.courses.importing.sheets import Cells
from app.courses.models import Provider
from app.courses.providers import describe_provider
from app.courses.search.text import build_name_key, extract_terms

PROVIDER_COLUMN = {"provider": ("ukprn", "university", "institution", "provider name")}
MIN_SUGGESTION_SCORE = 70


class ProviderLookup:
    """Resolves a spreadsheet's `provider` cell: a UKPRN, or any name that we know it by."""

    def __init__(self, session: Session) -> None:
        reference = COURSE_REFERENCE.get(session)
        self._names: dict[str, str] = {}
        self._ukprns_by_key: dict[str, set[str]] = defaultdict(set)
        for provider in session.scalars(select(Provider)):
            profile = describe_provider(provider, reference.providers.get(provider.ukprn))
            self._names[profile.ukprn] = profile.name
            for name in (profile.name, provider.legal_name, *profile.other_names):
                self._ukprns_by_key[build_name_key(extract_terms(name))].add(profile.ukprn)

    def get_ukprn(self, cells: Cells) -> str:
        text = cells.get_text("provider")
        if (ukprn := text.replace(",", "").removesuffix(".0")) in self._names:
            return ukprn
        ukprns = self._ukprns_by_key.get(build_name_key(extract_terms(text)), set())
        if len(ukprns) == 1:
            return next(iter(ukprns))
        closest = process.extractOne(
            text, list(self._names.values()), scorer=fuzz.WRatio, score_cutoff=MIN_SUGGESTION_SCORE
        )
        suggestion = f", such as {closest[0]!r}" if closest else ""
        raise cells.build_error("provider", f"the UKPRN or name of one provider{suggestion}")
