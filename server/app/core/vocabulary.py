"""Enumerations that many domains share."""

from enum import StrEnum


class Skill(StrEnum):
    LEADERSHIP = "leadership"
    RESILIENCE = "resilience"
    EMPATHY = "empathy"
    COMMUNICATION = "communication"
    CREATIVITY = "creativity"
    TEAMWORK = "teamwork"
    PROBLEM_SOLVING = "problem_solving"


class District(StrEnum):
    CAREERS = "careers"
    UNIVERSITY = "university"
    STARTUP = "startup"
    SKILLS = "skills"
    ARCADE = "arcade"


class Region(StrEnum):
    NORTH_EAST = "north_east"
    NORTH_WEST = "north_west"
    YORKSHIRE = "yorkshire"
    EAST_MIDLANDS = "east_midlands"
    WEST_MIDLANDS = "west_midlands"
    EAST_OF_ENGLAND = "east_of_england"
    LONDON = "london"
    SOUTH_EAST = "south_east"
    SOUTH_WEST = "south_west"
    WALES = "wales"
    SCOTLAND = "scotland"
    NORTHERN_IRELAND = "northern_ireland"


REGION_NAMES = {
    Region.NORTH_EAST: "North East",
    Region.NORTH_WEST: "North West",
    Region.YORKSHIRE: "Yorkshire and the Humber",
    Region.EAST_MIDLANDS: "East Midlands",
    Region.WEST_MIDLANDS: "West Midlands",
    Region.EAST_OF_ENGLAND: "East of England",
    Region.LONDON: "London",
    Region.SOUTH_EAST: "South East",
    Region.SOUTH_WEST: "South West",
    Region.WALES: "Wales",
    Region.SCOTLAND: "Scotland",
    Region.NORTHERN_IRELAND: "Northern Ireland",
}

HOUSE_NAMES = {1: "Ember", 2: "Tide", 3: "Grove", 4: "Gale"}
