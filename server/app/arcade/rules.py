from app.arcade.schemas import ArcadeGame

MIN_XP = 5
MAX_XP = 25
XP_PER_COIN = 4


def is_possible_score(game: ArcadeGame, score: int) -> bool:
    return 0 <= score <= game.max_score and score % game.score_step == 0


def compute_play_xp(game: ArcadeGame, score: int) -> int:
    """Rise from MIN_XP at a score of 0 to MAX_XP at the game's `target_score`."""
    return MIN_XP + (MAX_XP - MIN_XP) * min(score, game.target_score) // game.target_score
