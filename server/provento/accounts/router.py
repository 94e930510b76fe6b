from fastapi import APIRouter

from provento.accounts import service
from provento.accounts.schemas import Account, AccountExport, AccountUpdate
from provento.auth.dependencies import CurrentUser
from provento.dependencies import AppResources, DatabaseSession
from provento.sync.dependencies import NotifyDevices

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.put("")
async def update_account(
    body: AccountUpdate, user: CurrentUser, notify_devices: NotifyDevices
) -> Account:
    user.display_name = body.display_name
    user.cpf = body.cpf
    notify_devices(user.id)
    return Account.model_validate(user)


@router.get("/export")
async def export_account(
    user: CurrentUser, database: DatabaseSession, resources: AppResources
) -> AccountExport:
    """Returns the profile, the subscription, the whole ledger and the stored scan jobs."""
    return await service.build_export(database, user, resources.settings.subscription_price_cents)


@router.delete("", status_code=204)
async def delete_account(
    user: CurrentUser, database: DatabaseSession, notify_devices: NotifyDevices
) -> None:
    """Erases the account. Its tokens then get 401 `account_deleted`."""
    await service.delete_user(database, user.id)
    notify_devices(user.id)
