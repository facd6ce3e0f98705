from app.core.schemas import ApiModel
from app.progression.schemas import PlayerStats
from app.users.avatar import Avatar


class NavigationTarget(ApiModel):
    """`screen` is a route name of the app, and `id` is that route's only parameter."""

    screen: str
    id: str | None = None


class NextUp(ApiModel):
    title: str
    art: str
    target: NavigationTarget


class QuestCounts(ApiModel):
    """A district counts its available quests. `total` leaves out unfinished challenges."""

    total: int = 0
    careers: int = 0
    university: int = 0
    startup: int = 0
    skills: int = 0
    arcade: int = 0


class World(ApiModel):
    stats: PlayerStats
    display_name: str
    avatar: Avatar
    house_id: int | None
    quest_counts: QuestCounts
    next_up: NextUp | None
