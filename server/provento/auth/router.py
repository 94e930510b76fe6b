from fastapi import APIRouter, BackgroundTasks, Depends

from provento.accounts.service import find_user_by_email
from provento.auth import service
from provento.auth.dependencies import ClientIp, CurrentCaller, limit_auth_rate
from provento.auth.password_reset import issue_reset_code, render_reset_mail, verify_reset_code
from provento.auth.schemas import (
    PasswordChangeRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from provento.auth.sessions import create_session, revoke_session
from provento.dependencies import AppResources, DatabaseSession
from provento.sync.dependencies import NotifyDevices

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-up", status_code=201, dependencies=[Depends(limit_auth_rate)])
async def sign_up(
    body: SignUpRequest, client_ip: ClientIp, database: DatabaseSession, resources: AppResources
) -> SessionResponse:
    settings = resources.settings
    await resources.rate_limiter.enforce_limit(settings.rate_limit_sign_up, "sign-up", client_ip)
    user = await service.register_user(database, resources.password_hasher, body)
    return await create_session(database, settings.session_secret, user)


@router.post("/sign-in", dependencies=[Depends(limit_auth_rate)])
async def sign_in(
    body: SignInRequest, database: DatabaseSession, resources: AppResources
) -> SessionResponse:
    """Answers 401 `invalid_credentials` alike for a wrong password and an unknown address."""
    settings = resources.settings
    await resources.rate_limiter.enforce_limit(settings.rate_limit_sign_in, "sign-in", body.email)
    user = await service.authenticate_credentials(database, resources.password_hasher, body)
    return await create_session(database, settings.session_secret, user)


@router.post("/sign-out", status_code=204)
async def sign_out(caller: CurrentCaller, database: DatabaseSession) -> None:
    await revoke_session(database, caller.session_id)


@router.post("/password-reset", status_code=204, dependencies=[Depends(limit_auth_rate)])
async def request_password_reset(
    body: PasswordResetRequest,
    background_tasks: BackgroundTasks,
    database: DatabaseSession,
    resources: AppResources,
) -> None:
    """Mails a code if the address has an account. The response is the same if it has none."""
    settings = resources.settings
    await resources.rate_limiter.enforce_limit(
        settings.rate_limit_password_reset, "password-reset", body.email
    )
    # Checking SMTP for every address and sending after the response keeps both an outage and the
    # time spent sending from revealing which addresses have accounts.
    await resources.mailer.check_connection()
    if user := await find_user_by_email(database, body.email):
        code = await issue_reset_code(database, settings.session_secret, user)
        subject, text = render_reset_mail(code, body.language or user.language)
        background_tasks.add_task(resources.mailer.send_mail, user.email, subject, text)


@router.post("/password-reset/confirm", dependencies=[Depends(limit_auth_rate)])
async def confirm_password_reset(
    body: PasswordResetConfirmation,
    database: DatabaseSession,
    resources: AppResources,
    notify_devices: NotifyDevices,
) -> SessionResponse:
    """Sets the password, signs every device out and starts a new session."""
    secret = resources.settings.session_secret
    password_hash = await resources.password_hasher.hash_password(body.password)
    user = await verify_reset_code(database, secret, body.email, body.code)
    await service.replace_password(database, user.id, password_hash)
    notify_devices(user.id)
    return await create_session(database, secret, user)


@router.post("/password", status_code=204)
async def change_password(
    body: PasswordChangeRequest,
    caller: CurrentCaller,
    database: DatabaseSession,
    resources: AppResources,
    notify_devices: NotifyDevices,
) -> None:
    """Sets the password and signs the other devices out."""
    await resources.rate_limiter.enforce_limit(
        resources.settings.rate_limit_sign_in, "password-change", str(caller.user.id)
    )
    await service.change_password(database, resources.password_hasher, caller, body)
    notify_devices(caller.user.id)
