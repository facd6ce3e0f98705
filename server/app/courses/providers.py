"""Combines a provider's dataset row with the editors' description of it."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.core.vocabulary import Region
from app.courses.content import CourseReference, ProviderContent
from app.courses.models import Provider

NATION_REGIONS = {
    "Scotland": Region.SCOTLAND,
    "Wales": Region.WALES,
    "Northern Ireland": Region.NORTHERN_IRELAND,
}


@dataclass(frozen=True, slots=True)
class Place:
    town: str
    region: Region | None


@dataclass(frozen=True, slots=True)
class ProviderProfile:
    ukprn: str
    name: str
    other_names: tuple[str, ...]
    website: str | None
    home: Place
    campuses: dict[str, Place]

    def locate_course(self, location_names: Sequence[str]) -> list[Place]:
        """Return the distinct places where a course is taught, the provider's own first."""
        places = {self.campuses.get(name, self.home) for name in location_names} or {self.home}
        return sorted(places, key=lambda place: (place != self.home, place.town))


def describe_provider(provider: Provider, content: ProviderContent | None) -> ProviderProfile:
    if content is None:
        home = Place(provider.nation or "UK", NATION_REGIONS.get(provider.nation or ""))
        return ProviderProfile(provider.ukprn, provider.legal_name, (), provider.website, home, {})
    return ProviderProfile(
        ukprn=provider.ukprn,
        name=content.name,
        other_names=tuple(content.other_names),
        website=provider.website,
        home=Place(content.town, content.region),
        campuses={item.location_name: Place(item.town, item.region) for item in content.campuses},
    )


def load_providers(session: Session, reference: CourseReference) -> dict[str, ProviderProfile]:
    return {
        provider.ukprn: describe_provider(provider, reference.providers.get(provider.ukprn))
        for provider in session.scalars(select(Provider))
    }
