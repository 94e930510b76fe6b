import pytest

from tests.support.api import get_field_errors, push_operations
from tests.support.builders import (
    build_entry,
    build_installment,
    build_payout,
    build_receipt,
    build_source,
    build_upsert,
)

HALF_INSTALLMENT = build_installment(amountCents=60_000)


@pytest.mark.parametrize(
    ("overrides", "path", "code"),
    [
        ({"grossCents": 1_000_000_001}, ["grossCents"], "less_than_equal"),
        ({"grossCents": 1200.5}, ["grossCents"], "int_type"),
        ({"grossCents": 120_001}, ["installments"], "installments_differ_from_gross"),
        ({"serviceDate": "1999-12-31"}, ["serviceDate"], "greater_than_equal"),
        ({"serviceDate": "2100-01-01"}, ["serviceDate"], "less_than_equal"),
        ({"note": "n" * 2001}, ["note"], "string_too_long"),
        ({"startTime": "24:00"}, ["startTime"], "string_pattern_mismatch"),
        ({"endTime": None}, ["endTime"], "missing"),
        ({"type": "salary"}, ["startTime"], "times_require_shift"),
        ({"endTime": "07:00"}, ["endTime"], "shift_duration_out_of_range"),
        ({"endTime": "19:01", "endDayOffset": 1}, ["endTime"], "shift_duration_out_of_range"),
        ({"payouts": [build_payout(amountCents=120_001)]}, ["payouts"], "payouts_exceed_gross"),
        (
            {"payouts": [build_payout(amountCents=0)]},
            ["payouts", 0, "amountCents"],
            "greater_than_equal",
        ),
        ({"payouts": [build_payout()] * 2}, ["payouts"], "duplicate_id"),
        ({"payouts": [build_payout()] * 21}, ["payouts"], "too_long"),
        (
            {"installments": [HALF_INSTALLMENT, HALF_INSTALLMENT | {"number": 2}]},
            ["installments"],
            "duplicate_id",
        ),
        (
            {"installments": [build_installment(number=2)]},
            ["installments", 0, "number"],
            "out_of_sequence",
        ),
        (
            {"installments": [build_installment(receipts=[build_receipt(irrfCents=120_001)])]},
            ["installments", 0, "receipts", 0],
            "deductions_exceed_receipt",
        ),
    ],
)
async def test_refuses_an_invalid_entry(client, overrides, path, code):
    source = build_source()

    response = await push_operations(
        client, build_upsert(source), build_upsert(build_entry(source, **overrides))
    )

    assert get_field_errors(response) == [(["operations", 1, "entry", *path], code)]


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("name", " ", "string_pattern_mismatch"),
        ("name", "n" * 81, "string_too_long"),
        ("taxId", "52998224724", "invalid_tax_id"),
        ("deadlineValue", 366, "deadline_out_of_range"),
    ],
)
async def test_refuses_an_invalid_source(client, field, value, code):
    response = await push_operations(client, build_upsert(build_source(**{field: value})))

    assert get_field_errors(response) == [(["operations", 0, "source", field], code)]


async def test_accepts_a_36_hour_shift_passed_whole_to_a_colleague(client):
    source = build_source()
    entry = build_entry(source, endDayOffset=1, payouts=[build_payout(amountCents=120_000)])

    response = await push_operations(client, build_upsert(source), build_upsert(entry))

    assert response.status_code == 200
