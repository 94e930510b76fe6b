from contextlib import suppress

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from provento.imports.errors import CellError
from provento.imports.times import ShiftTimes, build_shift_times, parse_time_range


def parse_shift(text):
    return build_shift_times(*parse_time_range(text))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7h às 19h", ShiftTimes("07:00", "19:00", 0)),
        ("das 7h30 até 13h", ShiftTimes("07:30", "13:00", 0)),
        ("7 a 19", ShiftTimes("07:00", "19:00", 0)),
        ("19-07h", ShiftTimes("19:00", "07:00", 1)),
        ("07:00 \u2013 07:00", ShiftTimes("07:00", "07:00", 1)),
        ("7 am to 7 pm", ShiftTimes("07:00", "19:00", 0)),
        ("18h-24h", ShiftTimes("18:00", "00:00", 1)),
        ("07:00-19:00 (+1)", ShiftTimes("07:00", "19:00", 1)),
        ("19:00-07:00 (+2)", ShiftTimes("19:00", "07:00", 2)),
    ],
)
def test_parses_time_range(text, expected):
    assert parse_shift(text) == expected


@pytest.mark.parametrize("text", ["12h", "noturno", "7-25", "07:60-19:00", "7-13-19", "13pm-7am"])
def test_refuses_time_range(text):
    with pytest.raises(CellError, match="invalid_time"):
        parse_shift(text)


def test_refuses_a_shift_above_36_hours():
    with pytest.raises(CellError, match="invalid_duration"):
        parse_shift("07:00-19:01 (+1)")


@seed(1)
@given(st.times(), st.times(), st.sampled_from(["%H:%M", "%Hh%M", "%H:%M:%S", "%I:%M %p"]))
def test_time_range_round_trips(start, end, pattern):
    times = parse_shift(f"{start.strftime(pattern)} - {end.strftime(pattern)}")

    assert (times.start, times.end) == (f"{start:%H:%M}", f"{end:%H:%M}")


@seed(1)
@given(st.text("0123456789:h-+() apm") | st.text())
def test_any_text_gives_shift_times_or_a_cell_error(text):
    with suppress(CellError):
        assert parse_shift(text).end_day_offset in (0, 1, 2)
