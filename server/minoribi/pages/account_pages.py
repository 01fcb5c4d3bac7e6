"""Web forms for confirmation, password reset and deletion.

A GET never consumes a token, because mail scanners open links before the recipient does.
"""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from minoribi.accounts.dependencies import Accounts
from minoribi.accounts.link_tokens import LINK_PATHS
from minoribi.accounts.models import LinkPurpose
from minoribi.accounts.schemas import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    NewPassword,
    SignInRequest,
    normalize_email,
)
from minoribi.accounts.service import InvalidCredentialsError
from minoribi.api.dependencies import Context
from minoribi.errors import RateLimitedError
from minoribi.mail.jobs import SEND_PENDING_MAIL
from minoribi.pages.rendering import PageRenderer, Pages

CONFIRM_EMAIL_PATH = LINK_PATHS[LinkPurpose.EMAIL_CONFIRMATION]
RESET_PASSWORD_PATH = LINK_PATHS[LinkPurpose.PASSWORD_RESET]
FORGOT_PASSWORD_PATH = "/auth/forgot-password"
DELETE_ACCOUNT_PATH = "/legal/delete-account"

FormText = Annotated[str, Form()]

router = APIRouter()


@router.get(CONFIRM_EMAIL_PATH)
def show_confirmation_form(pages: Pages, accounts: Accounts, token: str = "") -> HTMLResponse:
    user = accounts.find_link_user(token, LinkPurpose.EMAIL_CONFIRMATION)
    if user is None:
        return pages.render_invalid_link("confirmation_link_invalid")
    return pages.render_form("confirm_email.html", user.email)


@router.post(CONFIRM_EMAIL_PATH)
def submit_confirmation_form(pages: Pages, accounts: Accounts, token: str = "") -> HTMLResponse:
    if not accounts.confirm_email(token):
        return pages.render_invalid_link("confirmation_link_invalid")
    return pages.render_success("email_confirmed")


@router.get(FORGOT_PASSWORD_PATH)
async def show_forgot_password_form(pages: Pages) -> HTMLResponse:
    return pages.render_form("forgot_password.html")


@router.post(FORGOT_PASSWORD_PATH)
def submit_forgot_password_form(
    pages: Pages,
    accounts: Accounts,
    context: Context,
    background_tasks: BackgroundTasks,
    email: FormText = "",
) -> HTMLResponse:
    try:
        normalized_email = normalize_email(email)
    except ValueError:
        errors = {"email": pages.format_error("invalid_email")}
        return pages.render_form("forgot_password.html", email, errors)
    try:
        accounts.request_password_reset(normalized_email, pages.language)
    except RateLimitedError as error:
        return pages.render_rate_limited_form("forgot_password.html", email, error)
    background_tasks.add_task(context.job_queue.enqueue_job, SEND_PENDING_MAIL)
    return pages.render_success("reset_mail_sent")


@router.get(RESET_PASSWORD_PATH)
def show_reset_form(pages: Pages, accounts: Accounts, token: str = "") -> HTMLResponse:
    user = accounts.find_link_user(token, LinkPurpose.PASSWORD_RESET)
    if user is None:
        return _render_invalid_reset_link(pages)
    return pages.render_form("reset_password.html", user.email)


@router.post(RESET_PASSWORD_PATH)
def submit_reset_form(
    pages: Pages,
    accounts: Accounts,
    token: str = "",
    password: FormText = "",
    password_confirmation: FormText = "",
) -> HTMLResponse:
    user = accounts.find_link_user(token, LinkPurpose.PASSWORD_RESET)
    if user is None:
        return _render_invalid_reset_link(pages)
    if errors := _validate_new_password(pages, password, password_confirmation):
        return pages.render_form("reset_password.html", user.email, errors)
    if not accounts.reset_password(token, password):
        return _render_invalid_reset_link(pages)
    return pages.render_success("password_changed")


@router.get(DELETE_ACCOUNT_PATH)
async def show_deletion_form(pages: Pages) -> HTMLResponse:
    return pages.render_form("delete_account.html")


@router.post(DELETE_ACCOUNT_PATH)
def submit_deletion_form(
    pages: Pages, accounts: Accounts, email: FormText = "", password: FormText = ""
) -> HTMLResponse:
    try:
        user = accounts.authenticate_user(SignInRequest(email=email, password=password))
    except (ValidationError, InvalidCredentialsError):
        errors = {"password": pages.format_error("invalid_credentials")}
        return pages.render_form("delete_account.html", email, errors)
    except RateLimitedError as error:
        return pages.render_rate_limited_form("delete_account.html", email, error)
    accounts.delete_user(user)
    return pages.render_success("account_deleted")


def _render_invalid_reset_link(pages: PageRenderer) -> HTMLResponse:
    return pages.render_invalid_link("reset_link_invalid", FORGOT_PASSWORD_PATH)


def _validate_new_password(pages: PageRenderer, password: str, confirmation: str) -> dict[str, str]:
    try:
        NewPassword(password=password)
    except ValidationError:
        limits = {"minimum": MIN_PASSWORD_LENGTH, "maximum": MAX_PASSWORD_LENGTH}
        return {"password": pages.format_error("password_length", **limits)}
    if confirmation != password:
        return {"password_confirmation": pages.format_error("password_mismatch")}
    return {}
