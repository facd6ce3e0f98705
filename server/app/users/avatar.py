from typing import Annotated

from pydantic import ConfigDict, StringConstraints

from app.core.schemas import RequestModel

OptionValue = Annotated[str, StringConstraints(max_length=40)]


class Avatar(RequestModel):
    """Option values of DiceBear's avataaars style. Colours are hexadecimal without a `#`."""

    model_config = ConfigDict(frozen=True)

    skin_color: OptionValue
    top: OptionValue
    hair_color: OptionValue
    clothing: OptionValue
    clothes_color: OptionValue
    eyes: OptionValue
    eyebrows: OptionValue
    mouth: OptionValue
    accessories: OptionValue | None
    facial_hair: OptionValue | None
    hat_color: OptionValue
    background_color: OptionValue


DEFAULT_AVATAR = Avatar(
    skin_color="d08b5b",
    top="shortCurly",
    hair_color="2c1b18",
    clothing="hoodie",
    clothes_color="5199e4",
    eyes="default",
    eyebrows="defaultNatural",
    mouth="smile",
    accessories=None,
    facial_hair=None,
    hat_color="25557c",
    background_color="fb923c",
)
