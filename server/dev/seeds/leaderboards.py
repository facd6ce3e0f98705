"""Players outside the demo school, who fill the house, region and statement boards."""

import random
from datetime import date, timedelta

from sqlalchemy.orm import Session

from app.core.clock import get_uk_week_start
from app.core.vocabulary import HOUSE_NAMES, Region
from app.progression.rules import ActivityKind
from app.progression.service import record_activity
from app.statements.content import STATEMENT_MATERIALS
from app.statements.rules import select_challenge_items
from app.statements.service import build_challenge_ref_id
from app.users.models import Role
from app.users.service import create_user
from dev.demo_world import DemoWorld

PLAYER_COUNT = 56


def seed(session: Session, demo: DemoWorld) -> None:
    generator = random.Random(3)
    rubric = STATEMENT_MATERIALS.get(session).rubric
    for index in range(PLAYER_COUNT):
        player = create_user(
            session,
            role=Role.STUDENT,
            password_hash=demo.classmates[0].password_hash,
            now=demo.student.created_at,
            email=f"player{index + 1}@example.com",
            birth_date=date(demo.now.year - 17, 1, 1),
        )
        face, outfit = generator.sample(demo.classmates, 2)
        player.avatar = outfit.avatar.model_copy(
            update=face.avatar.model_dump(include={"skin_color", "top"}, by_alias=False)
        )
        player.house_id = generator.choice(list(HOUSE_NAMES))
        player.region_code = demo.school.region_code if index % 4 else Region.LONDON
        player.is_onboarded = True

        for played_at in (demo.now - timedelta(weeks=1), demo.now):
            record_activity(
                session,
                player,
                ActivityKind.ARCADE_GAME_PLAYED,
                "higher-or-lower",
                "Higher or Lower",
                played_at,
                xp=generator.randrange(10, 205, 5),
            )
            week_start = get_uk_week_start(played_at)
            item_count = generator.randint(1, 4) if index % 5 == 0 else 0
            for item in select_challenge_items(rubric, week_start)[:item_count]:
                ref_id = build_challenge_ref_id(week_start, item.id)
                kind = ActivityKind.STATEMENT_CHALLENGE_ITEM
                record_activity(session, player, kind, ref_id, item.title, played_at)
