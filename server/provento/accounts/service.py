import secrets
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from provento.accounts.models import REFERRAL_CODE_LENGTH, DeletedUser, User
from provento.accounts.schemas import Account, AccountExport
from provento.billing.service import build_subscription, start_trial
from provento.entries.models import EntryRow
from provento.entries.queries import select_entries_json
from provento.errors import InvalidFieldError
from provento.scans.models import Scan
from provento.scans.service import build_scan_job
from provento.schemas import Language
from provento.sources.models import SourceRow
from provento.sources.queries import select_sources_json

# Codes are read aloud and typed, so the alphabet omits 0, O, 1 and I.
REFERRAL_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"


async def find_user_by_email(database: AsyncSession, email: str) -> User | None:
    return await database.scalar(select(User).where(User.email == email))


async def create_user(
    database: AsyncSession,
    *,
    email: str,
    password_hash: str,
    language: Language,
    referrer_code: str | None,
) -> User:
    referrer_id = await _get_referrer_id(database, referrer_code) if referrer_code else None
    statement = insert(User).values(
        email=email,
        password_hash=password_hash,
        language=language,
        referral_code=_generate_referral_code(),
    )
    user = await database.scalar(
        statement.on_conflict_do_nothing(index_elements=[User.email]).returning(User)
    )
    if user is None:
        raise InvalidFieldError(["email"], "email_taken")
    start_trial(database, user.id, user.created_at, referrer_id)
    return user


def _generate_referral_code() -> str:
    return "".join(secrets.choice(REFERRAL_CODE_ALPHABET) for _ in range(REFERRAL_CODE_LENGTH))


async def _get_referrer_id(database: AsyncSession, referral_code: str) -> UUID:
    referrer_id = await database.scalar(select(User.id).where(User.referral_code == referral_code))
    if referrer_id is None:
        raise InvalidFieldError(["referralCode"], "unknown_referral_code")
    return referrer_id


async def build_export(database: AsyncSession, user: User, list_price_cents: int) -> AccountExport:
    # One statement reads one snapshot, so every exported entry has its source.
    statement = select(
        select_sources_json(SourceRow.user_id == user.id).label("sources"),
        select_entries_json(EntryRow.user_id == user.id).label("entries"),
    )
    ledger = (await database.execute(statement)).mappings().one()
    scans = await database.scalars(
        select(Scan).where(Scan.user_id == user.id).order_by(Scan.created_at)
    )
    return AccountExport(
        exported_at=datetime.now(UTC),
        account=Account.model_validate(user),
        language=user.language,
        subscription=await build_subscription(database, user.id, list_price_cents),
        sources=ledger["sources"],
        entries=ledger["entries"],
        scans=[build_scan_job(scan) for scan in scans],
    )


async def delete_user(database: AsyncSession, user_id: UUID) -> None:
    """Deletes the user and, by cascade, every row that the user owns."""
    await database.execute(delete(User).where(User.id == user_id))
    await database.execute(insert(DeletedUser).values(id=user_id).on_conflict_do_nothing())
