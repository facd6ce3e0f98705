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
    """`publisher` and `year` are null for a table that follows the app's own `method`."""

    publisher: str | None
    year: int | None
    method: RankingMethod
    unranked_count: int
