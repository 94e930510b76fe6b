from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from provento.scans.layout.sheet import build_sheet
from provento.scans.layout.tokens import Kind
from provento.scans.notation.amounts import parse_cents
from provento.scans.notation.dates import PartialDate, parse_date, parse_month
from provento.scans.notation.hours import MINUTES_PER_DAY, Hours, merge_hours
from provento.scans.notation.periods import parse_legend
from provento.scans.notation.text import fold_text
from tests.scans.pages import build_page, read_proposals

seeded = settings(derandomize=True, deadline=None, max_examples=100)
clock_minutes = st.integers(0, MINUTES_PER_DAY - 1)


def tokenize_text(text):
    return build_sheet([build_page(text)]).tokens


@seeded
@given(st.text())
def test_folding_keeps_the_length(text):
    assert len(fold_text(text)) == len(text)


@seeded
@given(
    st.dates(date(2020, 1, 1), date(2099, 12, 31)),
    st.sampled_from(["%d/%m/%Y", "%d/%m/%y", "%d.%m.%Y", "%d-%m-%Y", "%Y-%m-%d"]),
)
def test_written_date_round_trips(day, date_format):
    [token] = tokenize_text(day.strftime(date_format))

    assert parse_date(token.folded) == (day.day, day.month, day.year)


@seeded
@given(
    clock_minutes,
    clock_minutes,
    st.sampled_from(["{:02}:{:02}", "{}h{:02}", "{}:{:02}h"]),
    st.sampled_from([" às ", "-", " - ", " a ", " até ", " x "]),
)
def test_written_hours_round_trip(start, end, time_format, separator):
    text = separator.join(time_format.format(*divmod(time, 60)) for time in (start, end))

    [token] = tokenize_text(text)

    assert token.periods == (Hours.from_clock(start, end),)


@seeded
@given(st.integers(1, 99_999_999), st.sampled_from(["R$ ", "R$", ""]))
def test_written_amount_round_trips(cents, symbol):
    [token] = tokenize_text(f"{symbol}{cents // 100:_},{cents % 100:02}".replace("_", "."))

    assert (token.kind, parse_cents(token.folded)) == (Kind.AMOUNT, cents)


@seeded
@given(st.lists(st.builds(Hours.from_clock, clock_minutes, clock_minutes), max_size=5))
def test_merging_covers_the_same_minutes_in_shifts_of_at_most_a_day(periods):
    merged = merge_hours(periods)

    assert {m for h in merged for m in range(*h)} == {m for h in periods for m in range(*h)}
    assert all(end - start <= MINUTES_PER_DAY for start, end in merged)


FRAGMENTS = [
    *("1", "2", "3", "8", "31", "1  2  3", "05/03", "30/02", "01/01/99", "31/12/2099", "1 a 5/3"),
    *("março", "seg", "Dia", "Data", "D", "N", "X", "Q", "7h-19h", "19:00", "Noite", "folga"),
    *("N = 24h", "Ana Souza", "Dr. Rui", "UPA Sul", "R$ 0", "R$ 999999", "Escala", "Total", "("),
    *("|", "\n", "\n", "\n", "\n____\n"),
]


@settings(seeded, max_examples=300)
@given(st.lists(st.sampled_from(FRAGMENTS), max_size=40), st.sampled_from([" ", "   "]))
def test_any_mix_of_schedule_words_gives_distinct_ordered_proposals(fragments, separator):
    proposals = read_proposals(separator.join(fragments))

    keys = [(shift.date, shift.start, shift.source_text) for shift in proposals]
    assert len(keys) == len(set(keys))
    assert [key[0] for key in keys] == sorted(key[0] for key in keys)


@pytest.mark.parametrize(
    "text", ["Março/2027", "MARCO DE 2027", "mar/27", "03/2027", "01/03 a 31/03/27"]
)
def test_month_heading(text):
    [token] = tokenize_text(text)

    assert parse_month(token.folded) == PartialDate(None, 3, 2027)


@pytest.mark.parametrize(
    "text", ["Marco Lima", "M. Falcão", "Renata M.", "Ana Dias", "Rui Domingos", "Ana de Sá"]
)
def test_name_is_not_a_month_code_or_label(text):
    assert [(token.kind, token.text) for token in tokenize_text(text)] == [(Kind.NAME, text)]


@pytest.mark.parametrize(
    "line",
    [
        "N = 20h às 8h",
        "N:20:00-08:00",
        "SN = 20h às 8h",
        "N | Noturno | das 20h até 8h",
        "Legenda: D: 08-20h | N: 20-08h",
        "N - Noturno (20:00 às 08:00)",
        "Noturno (N): das 20h às 8h",
        "N | Noite | 20h/8h",
        "Noite: 20h-8h",
        "20h às 8h = N",
    ],
)
def test_legend_notation(line):
    assert parse_legend([line]).get_code_periods("n") == (Hours(20 * 60, 32 * 60),)


def test_compound_code_follows_the_legend_of_its_parts():
    legend = parse_legend(["M = 8h-14h | T = 14h-20h"])

    assert legend.get_code_periods("mt") == (Hours(8 * 60, 20 * 60),)


def test_legend_may_define_a_code_by_a_word():
    legend = parse_legend(["B = Noturno | D = Descanso"])

    assert legend.get_code_periods("b") == (Hours(19 * 60, 31 * 60),)
    assert legend.get_code_periods("d") == ()


@pytest.mark.parametrize("separator", [" e ", " / ", ", ", " + "])
def test_names_in_one_cell_are_separate(separator):
    tokens = tokenize_text(f"A. Freitas{separator}G. Duarte")

    assert [token.text for token in tokens] == ["A. Freitas", "G. Duarte"]
