from app.core.pagination import Page
from app.core.schemas import ApiModel
from app.core.vocabulary import Region


class LeagueTableRow(ApiModel):
    provider_ukprn: str
    provider_name: str
    town: str
    region_code: Region | None
    rank: int
    score: float | None
    continuation: int | None
    employment: int | None
    earnings: int | None


class RankingMethod(ApiModel):
    min_cohort_size: int
    min_provider_count: int
    min_subject_count: int


class LeagueTable(Page[LeagueTableRow]):
    """An imported table has `publisher` and `year`; one that follows `method` has `period`."""

    publisher: str | None
    year: int | None
    period: str | None
    method: RankingMethod
    unranked_count: int
