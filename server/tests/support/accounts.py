import re

from sqlmodel import func, select

from minoribi.accounts.models import User
from minoribi.accounts.sessions import create_session_token
from minoribi.mail.jobs import send_pending_mail
from tests.support.fakes import START_TIME

EMAIL = "grower@example.com"
PASSWORD = "correct horse"
OPERATOR_TOKEN = "operator-token-for-tests"


def add_user(session, email=EMAIL, **fields):
    """Commit a user who has no usable password, which saves hashing one."""
    user = User(email=email, password_hash="", created_at=START_TIME, **fields)
    session.add(user)
    session.commit()
    return user


def create_token(session, settings, user, now=START_TIME):
    token = create_session_token(session, settings.accounts, user.id, now)
    session.commit()
    return token


def create_auth_headers(session, settings, user, now=START_TIME):
    return build_auth_headers(create_token(session, settings, user, now))


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


def sign_up(client, email=EMAIL, password=PASSWORD, **fields):
    return client.post("/auth/signup", json={"email": email, "password": password, **fields})


def sign_in(client, email=EMAIL, password=PASSWORD, headers=None):
    return client.post("/auth/signin", json={"email": email, "password": password}, headers=headers)


def request_reset(client, email=EMAIL, headers=None, **fields):
    return client.post("/auth/password-reset", json={"email": email, **fields}, headers=headers)


def extract_link(text):
    return re.search(r"https?://\S+", text).group()


def deliver_link(job_context):
    """Drain the outbox and return the link in the last message."""
    send_pending_mail(job_context)
    return extract_link(job_context.mailer.messages[-1].text_body)


def count_rows(session, model):
    return session.exec(select(func.count()).select_from(model)).one()


def submit_new_password(client, link, password, confirmation=None):
    confirmation = password if confirmation is None else confirmation
    return client.post(link, data={"password": password, "password_confirmation": confirmation})
