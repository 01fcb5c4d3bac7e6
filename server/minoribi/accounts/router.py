from fastapi import APIRouter, BackgroundTasks, status

from minoribi.accounts.dependencies import Accounts, CurrentUser, SessionId
from minoribi.accounts.schemas import (
    AccountUpdate,
    AuthSession,
    PasswordResetRequest,
    SignInRequest,
    SignUpRequest,
    UserProfile,
    build_user_profile,
)
from minoribi.accounts.sessions import revoke_session
from minoribi.api.dependencies import Context, DatabaseSession
from minoribi.mail.jobs import SEND_PENDING_MAIL

router = APIRouter(tags=["account"])


@router.post("/auth/signup", status_code=status.HTTP_201_CREATED)
def sign_up(
    body: SignUpRequest, accounts: Accounts, context: Context, background_tasks: BackgroundTasks
) -> AuthSession:
    """Create an account and queue its confirmation mail. Errors: `email_taken`, `rate_limited`."""
    background_tasks.add_task(context.job_queue.enqueue_job, SEND_PENDING_MAIL)
    return accounts.sign_up(body)


@router.post("/auth/signin")
def sign_in(body: SignInRequest, accounts: Accounts) -> AuthSession:
    """Errors: `invalid_credentials`, `rate_limited`, `sign_in_restricted`."""
    return accounts.sign_in(body)


@router.post("/auth/signout", status_code=status.HTTP_204_NO_CONTENT)
def sign_out(session_id: SessionId, _user: CurrentUser, session: DatabaseSession) -> None:
    """Revoke the request's token. The user's other sessions stay valid."""
    revoke_session(session, session_id)


@router.post("/auth/confirmation-mail", status_code=status.HTTP_204_NO_CONTENT)
def resend_confirmation(
    user: CurrentUser, accounts: Accounts, context: Context, background_tasks: BackgroundTasks
) -> None:
    """Queue another confirmation mail, unless the address is confirmed."""
    accounts.resend_confirmation(user)
    background_tasks.add_task(context.job_queue.enqueue_job, SEND_PENDING_MAIL)


@router.post("/auth/password-reset", status_code=status.HTTP_204_NO_CONTENT)
def request_password_reset(
    body: PasswordResetRequest,
    accounts: Accounts,
    context: Context,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a link to the reset page. Answers the same for an address without an account."""
    accounts.request_password_reset(body.email, body.language)
    background_tasks.add_task(context.job_queue.enqueue_job, SEND_PENDING_MAIL)


@router.get("/account")
async def get_account(user: CurrentUser) -> UserProfile:
    return build_user_profile(user)


@router.patch("/account")
def update_account(body: AccountUpdate, user: CurrentUser) -> UserProfile:
    user.sqlmodel_update(body.model_dump(exclude_unset=True, by_alias=False))
    return build_user_profile(user)


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(user: CurrentUser, accounts: Accounts) -> None:
    """Delete the account and all that belongs to it. A store subscription is not cancelled."""
    accounts.delete_user(user)
