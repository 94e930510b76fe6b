import io

import pytest
from alembic import command
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.support.api import save_records
from tests.support.builders import build_settled_entry, build_source
from tests.support.infrastructure import create_alembic_config, create_migrated_database


def test_migrations_revert_and_then_reproduce_the_models():
    with create_migrated_database() as database_url:
        config = create_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        config.stdout = io.StringIO()
        command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE sources SET deadline_value = 366",
        "UPDATE entries SET gross_cents = 0",
        "UPDATE entries SET method = 'barter'",
        "UPDATE entries SET end_day_offset = 2",
        "UPDATE installments SET due_date = '2100-01-01'",
        "UPDATE receipts SET irrf_cents = settled_cents + 1",
        "UPDATE payouts SET amount_cents = -1",
        "DELETE FROM sources",
    ],
)
async def test_the_database_refuses_invalid_rows(client, account, database, statement):
    source = build_source()
    await save_records(client, source, build_settled_entry(source))

    with pytest.raises(IntegrityError):
        await database.execute(text(f"{statement} WHERE user_id = :id"), {"id": account.id})
