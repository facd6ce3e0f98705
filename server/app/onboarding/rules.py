import random
from collections.abc import Sequence
from statistics import multimode


def choose_house(answered_house_ids: Sequence[int]) -> int:
    """Return the house with the most answers. A tie is broken at random."""
    return random.choice(multimode(answered_house_ids))
