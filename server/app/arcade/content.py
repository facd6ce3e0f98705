from app.arcade.game_content import (
    ArcadeCareer,
    ArcadeContent,
    ArcadePay,
    CeoDecision,
    InboxMessage,
    JargonTerm,
    JobOffer,
    MarketStallContent,
    RobotLevel,
    RouteBuilderContent,
    SampleCv,
    SectorSortContent,
    SurvivalContent,
    ToolPair,
)
from app.arcade.schemas import ArcadeGame
from app.careers.content import CAREERS, SECTORS, CareerContent
from app.careers.schemas import Pay, SectorSummary
from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentReader


def load_games(reader: ContentReader) -> dict[str, ArcadeGame]:
    return {game.id: game for game in reader.read_items("arcade/games.yaml", ArcadeGame)}


def load_arcade_content(
    reader: ContentReader, careers: list[CareerContent], sectors: list[SectorSummary]
) -> ArcadeContent:
    content = ArcadeContent(
        careers=[_build_arcade_career(career) for career in careers],
        sectors=sectors,
        ceo_decisions=reader.read_items("arcade/sixty-second-ceo.yaml", CeoDecision),
        survival=reader.read_file("arcade/survival-simulator.yaml", SurvivalContent),
        sector_sort=reader.read_file("arcade/sector-sort.yaml", SectorSortContent),
        route_builder=reader.read_file("arcade/route-builder.yaml", RouteBuilderContent),
        tool_pairs=reader.read_items("arcade/tool-match.yaml", ToolPair),
        sample_cvs=reader.read_items("arcade/cv-doctor.yaml", SampleCv),
        inbox_messages=reader.read_items("arcade/inbox-rush.yaml", InboxMessage),
        job_offers=reader.read_items("arcade/scam-spotter.yaml", JobOffer),
        jargon_terms=reader.read_items("arcade/jargon-buster.yaml", JargonTerm),
        robot_levels=reader.read_items("arcade/robot-route.yaml", RobotLevel),
        market_stall=reader.read_file("arcade/market-stall.yaml", MarketStallContent),
    )
    _check_career_references(reader, content)
    _check_sector_references(reader, content)
    return content


def _build_comparable_pay(pay: Pay) -> ArcadePay | None:
    """Keep one measure only, so that a game never compares a median with a starter salary."""
    if pay.measure != "starter_to_experienced":
        return None
    return ArcadePay(starter=pay.low, experienced=pay.high, source=pay.source, year=pay.year)


def _build_arcade_career(career: CareerContent) -> ArcadeCareer:
    return ArcadeCareer(
        id=career.id,
        title=career.title,
        art=career.art,
        sector_id=career.sector,
        pay=_build_comparable_pay(career.pay),
        school_subjects=career.school_subjects,
        work_pattern=career.hours.pattern,
        day_moments=[entry.text for entry in career.day],
    )


def _check_career_references(reader: ContentReader, content: ArcadeContent) -> None:
    career_ids = {career.id for career in content.careers}
    items: list[ToolPair | SampleCv | JargonTerm] = [
        *content.tool_pairs,
        *content.sample_cvs,
        *content.jargon_terms,
    ]
    for item in items:
        if item.career_id not in career_ids:
            reader.report_problem(item, "career_id", f"unknown career {item.career_id!r}")
    for destination in content.route_builder.destinations:
        if destination.career_id not in career_ids:
            message = f"unknown career {destination.career_id!r}"
            reader.report_problem(content.route_builder, "destinations", message)


def _check_sector_references(reader: ContentReader, content: ArcadeContent) -> None:
    used_sector_ids = {career.sector_id for career in content.careers}
    for group in content.sector_sort.similar_sector_groups:
        for sector_id in set(group) - used_sector_ids:
            message = f"no career is in sector {sector_id!r}"
            reader.report_problem(content.sector_sort, "similar_sector_groups", message)


ARCADE_GAMES = ContentDocument("arcade-games", dict[str, ArcadeGame], load_games)
ARCADE_CONTENT = ContentDocument(
    "arcade-content", ArcadeContent, load_arcade_content, requires=(CAREERS, SECTORS)
)
IMPORTERS = [ARCADE_GAMES.importer, ARCADE_CONTENT.importer]
