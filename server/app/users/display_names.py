"""Generated names, which are all that other players see.

No adjective describes a body, a colour or intelligence, and no noun is slang or an insult, so that
every pair is harmless.
"""

import random

ADJECTIVES = (
    "Agile", "Arctic", "Astral", "Bold", "Brave", "Breezy", "Bright", "Calm", "Cheerful",
    "Cosmic", "Curious", "Daring", "Dazzling", "Electric", "Epic", "Fearless", "Frosty",
    "Galactic", "Gallant", "Gentle", "Gleaming", "Heroic", "Honest", "Intrepid", "Jolly", "Kind",
    "Legendary", "Lively", "Loyal", "Lucky", "Lunar", "Magnetic", "Mighty", "Mystic", "Neon",
    "Nimble", "Noble", "Orbital", "Plucky", "Radiant", "Rapid", "Roaming", "Soaring", "Solar",
    "Sonic", "Sparky", "Stellar", "Sunny", "Swift", "Turbo", "Valiant", "Vivid",
)  # fmt: skip

NOUNS = (
    "Albatross", "Alpaca", "Aurora", "Axolotl", "Badger", "Beacon", "Capybara", "Comet",
    "Compass", "Condor", "Dolphin", "Dragonfly", "Falcon", "Firefly", "Galaxy", "Gecko",
    "Glacier", "Griffin", "Hedgehog", "Heron", "Ibex", "Jaguar", "Kestrel", "Kingfisher", "Koala",
    "Lantern", "Leopard", "Lynx", "Meteor", "Narwhal", "Nebula", "Ocelot", "Octopus", "Orca",
    "Osprey", "Pangolin", "Pegasus", "Penguin", "Phoenix", "Puffin", "Quasar", "Quokka", "Raven",
    "Robin", "Seahorse", "Starling", "Tiger", "Toucan", "Turtle", "Voyager", "Wombat", "Wren",
)  # fmt: skip


def generate_display_name(excluded_name: str | None = None) -> str:
    while True:
        name = f"{random.choice(ADJECTIVES)} {random.choice(NOUNS)}"
        if name != excluded_name:
            return name
