"""The base model and the field types that every API schema shares."""

import re
from datetime import date
from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StrictInt, StringConstraints
from pydantic.alias_generators import to_camel

MAX_AMOUNT_CENTS = 1_000_000_000
MAX_NAME_LENGTH = 80
MAX_SAFE_INTEGER = 2**53 - 1
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)

_UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class Schema(BaseModel):
    """A model whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


def _replace_unstorable_characters(value: object) -> object:
    return _UNSTORABLE_CHARACTERS.sub("\ufffd", value) if isinstance(value, str) else value


# PostgreSQL stores neither U+0000 nor a lone surrogate (text cut inside an emoji). Replacing them
# with U+FFFD keeps one such note from blocking a push.
StorableText = BeforeValidator(_replace_unstorable_characters)

Text = Annotated[str, StorableText]
Name = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH, pattern=r"\S"), StorableText
]
Cents = Annotated[StrictInt, Field(ge=0, le=MAX_AMOUNT_CENTS)]
PositiveCents = Annotated[StrictInt, Field(ge=1, le=MAX_AMOUNT_CENTS)]
CalendarDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Timestamp = Annotated[
    StrictInt, Field(ge=0, le=MAX_SAFE_INTEGER, description="Milliseconds since the Unix epoch")
]
Language = Literal["pt-BR", "en"]
