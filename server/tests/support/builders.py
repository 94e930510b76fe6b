"""Valid request JSON, with camelCase overrides."""

from uuid import uuid4

from provento.clock import get_timestamp


def create_id():
    return str(uuid4())


def build_source(**overrides):
    return {
        "id": create_id(),
        "name": "Hospital São Luís",
        "kind": "hospital",
        "color": "teal",
        "taxId": None,
        "incomeCategory": None,
        "deadlineRule": "daysAfter",
        "deadlineValue": 30,
        "deadlineMonthOffset": 1,
        "cutoffDay": None,
        "adjustToBusinessDay": False,
        "defaultMethod": "pix",
        "defaultDurationMinutes": 720,
        "defaultValueCents": 120_000,
        "nightValueCents": None,
        "weekendValueCents": None,
        "archived": False,
        "updatedAt": 0,
    } | overrides


def build_receipt(**overrides):
    return {
        "receivedAt": "2027-02-04",
        "settledCents": 120_000,
        "irrfCents": 0,
        "inssCents": 0,
        "otherTaxCents": 0,
        "writtenOffCents": 0,
    } | overrides


def build_installment(**overrides):
    return {
        "id": create_id(),
        "number": 1,
        "dueDate": "2027-02-04",
        "amountCents": 120_000,
        "receipts": [],
        "statusUpdatedAt": 0,
    } | overrides


def build_payout(**overrides):
    return {
        "id": create_id(),
        "colleagueName": "Dra. Ana",
        "amountCents": 30_000,
        "percentBasisPoints": None,
        "paidAt": None,
        "statusUpdatedAt": 0,
    } | overrides


def build_entry(source, **overrides):
    return {
        "id": create_id(),
        "sourceId": source["id"],
        "type": "shift",
        "serviceDate": "2027-01-05",
        "startTime": "07:00",
        "endTime": "19:00",
        "endDayOffset": 0,
        "grossCents": 120_000,
        "method": "pix",
        "note": None,
        "origin": "manual",
        "seriesId": None,
        "installments": [build_installment()],
        "payouts": [],
        "createdAt": 0,
        "updatedAt": 0,
    } | overrides


def build_settled_entry(source):
    """An entry with a row in every child table."""
    installment = build_installment(receipts=[build_receipt(irrfCents=1800)])
    return build_entry(source, note="UTI", installments=[installment], payouts=[build_payout()])


def build_operation(operation_type, **fields):
    return {"id": create_id(), "timestamp": get_timestamp(), "type": operation_type} | fields


def build_upsert(record, **fields):
    if "sourceId" in record:
        return build_operation("upsertEntry", entry=record, **fields)
    return build_operation("upsertSource", source=record, **fields)


def build_receipts_update(entry, receipts, **fields):
    update = {"entryId": entry["id"], "installmentId": entry["installments"][0]["id"]}
    return build_operation("setReceipts", updates=[update | {"receipts": receipts}], **fields)
