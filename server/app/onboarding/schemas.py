from pydantic import Field

from app.avatars.content import AvatarOption
from app.core.schemas import ApiModel, RequestModel
from app.core.vocabulary import Region
from app.users.avatar import Avatar


class HouseOption(ApiModel):
    id: str
    text: str


class HouseQuestion(ApiModel):
    id: str
    art: str
    text: str
    options: list[HouseOption]


class RegionOption(ApiModel):
    code: Region
    name: str


class OnboardingChoices(ApiModel):
    questions: list[HouseQuestion]
    avatar_options: list[AvatarOption]
    regions: list[RegionOption]


class HouseAnswers(RequestModel):
    """`answers` has the id of the chosen option of each question, in question order."""

    answers: list[str] = Field(max_length=50)


class HouseResult(ApiModel):
    house_id: int


class OnboardingRequest(RequestModel):
    avatar: Avatar
    region_code: Region
