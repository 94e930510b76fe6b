from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict

from provento.billing.schemas import Subscription
from provento.entries.schemas import Entry
from provento.scans.schemas import ScanJob
from provento.schemas import Language, Name, Schema
from provento.sources.schemas import Source
from provento.tax_ids import Cpf


class Account(Schema):
    """`displayName` is null until onboarding is complete."""

    model_config = ConfigDict(from_attributes=True)

    id: UUID
    email: str
    display_name: str | None
    cpf: str | None
    referral_code: str
    created_at: datetime


class AccountUpdate(Schema):
    display_name: Name
    cpf: Cpf | None


class AccountExport(Schema):
    exported_at: datetime
    account: Account
    language: Language
    subscription: Subscription
    sources: list[Source]
    entries: list[Entry]
    scans: list[ScanJob]
