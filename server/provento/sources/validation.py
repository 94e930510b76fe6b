"""Rules that span several fields of a source."""

from collections.abc import Iterator

from provento.errors import FieldError
from provento.sources.schemas import DeadlineRule, Source

DEADLINE_VALUE_BOUNDS: dict[DeadlineRule, tuple[int, int]] = {
    "daysAfter": (0, 365),
    "dayOfNextMonth": (1, 31),
    "businessDayOfNextMonth": (1, 20),
}


def find_source_errors(source: Source) -> Iterator[FieldError]:
    minimum, maximum = DEADLINE_VALUE_BOUNDS[source.deadline_rule]
    if not minimum <= source.deadline_value <= maximum:
        yield FieldError(path=["deadlineValue"], code="deadline_out_of_range")
