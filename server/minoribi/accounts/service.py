from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete, select

from minoribi.accounts.link_tokens import consume_link_token, find_link_user
from minoribi.accounts.models import Language, LinkPurpose, User
from minoribi.accounts.passwords import hash_password, verify_password
from minoribi.accounts.rate_limits import RateLimit, RateLimiter
from minoribi.accounts.schemas import AuthSession, SignInRequest, SignUpRequest, build_user_profile
from minoribi.accounts.sessions import create_session_token, revoke_user_sessions
from minoribi.accounts.settings import AccountSettings
from minoribi.accounts.sign_in_exemptions import SignInExemptions
from minoribi.errors import ConflictError, RateLimitedError, UnauthorizedError
from minoribi.mail.outbox import add_outbox_mail

ONE_HOUR = timedelta(hours=1)

# Limits per client are high, because mobile carriers share an address among users.
FAILED_SIGN_INS_PER_CLIENT_AND_EMAIL = RateLimit("sign-in-email", 10, timedelta(minutes=15))
FAILED_SIGN_INS_PER_CLIENT = RateLimit("sign-in", 100, timedelta(minutes=15))
# Bounds guesses from many networks. SignInExemptions keeps it from locking the owner out.
FAILED_SIGN_INS_PER_EMAIL = RateLimit("sign-in-account", 100, ONE_HOUR, "sign_in_restricted")
RESET_REQUESTS_PER_CLIENT_AND_EMAIL = RateLimit("reset-request-email", 3, ONE_HOUR)
RESET_REQUESTS_PER_CLIENT = RateLimit("reset-request", 30, ONE_HOUR)
CONFIRMATION_MAILS_PER_USER = RateLimit("confirmation-mail", 3, ONE_HOUR)
# The window is shorter than a reset link's lifetime, so an owner whose limit was exhausted by
# others always has a valid link in the inbox.
RESET_MAILS_PER_EMAIL = RateLimit("reset-mail", 6, ONE_HOUR)


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "The email or password is incorrect")


@dataclass(frozen=True)
class AccountService:
    """The account operations of one request, shared by the JSON routes and the web pages."""

    session: Session
    settings: AccountSettings
    client_network: str
    now: datetime

    def sign_up(self, request: SignUpRequest) -> AuthSession:
        limit = RateLimit("sign-up", self.settings.sign_ups_per_hour, ONE_HOUR)
        self._rate_limiter.count_attempt(limit, self.client_network)
        # A refused sign-up rolls back, but must still count.
        self.session.commit()

        user = User(
            email=request.email,
            password_hash=hash_password(request.password),
            language=request.language,
            created_at=self.now,
        )
        self.session.add(user)
        try:
            self.session.flush()
        except IntegrityError as error:
            raise ConflictError("email_taken", "An account with this email exists") from error
        add_outbox_mail(self.session, user.email, LinkPurpose.EMAIL_CONFIRMATION, self.now)
        return self._start_session(user)

    def sign_in(self, request: SignInRequest) -> AuthSession:
        return self._start_session(self.authenticate_user(request))

    def authenticate_user(self, request: SignInRequest) -> User:
        """Return the user with these credentials, locked until the transaction ends."""
        counters = {
            FAILED_SIGN_INS_PER_CLIENT_AND_EMAIL: (self.client_network, request.email),
            FAILED_SIGN_INS_PER_CLIENT: (self.client_network,),
        }
        if not self._exemptions.is_exempt(request.email, self.client_network):
            counters[FAILED_SIGN_INS_PER_EMAIL] = (request.email,)
        # Counting first and decrementing on success also limits concurrent guesses.
        for limit, subjects in counters.items():
            self._rate_limiter.count_attempt(limit, *subjects)
        password_hash = self.session.exec(
            select(User.password_hash).where(User.email == request.email)
        ).first()
        self.session.commit()
        if not verify_password(request.password, password_hash):
            raise InvalidCredentialsError

        for limit, subjects in counters.items():
            self._rate_limiter.decrement_attempt_count(limit, *subjects)
        # A password reset or deletion may have committed while the hash was being verified.
        user = self.session.exec(
            select(User)
            .where(User.email == request.email, User.password_hash == password_hash)
            .with_for_update()
        ).first()
        if user is None:
            raise InvalidCredentialsError
        return user

    def resend_confirmation(self, user: User) -> None:
        if user.email_confirmed_at is None:
            self._rate_limiter.count_attempt(CONFIRMATION_MAILS_PER_USER, str(user.id))
            add_outbox_mail(self.session, user.email, LinkPurpose.EMAIL_CONFIRMATION, self.now)

    def find_link_user(self, token: str, purpose: LinkPurpose) -> User | None:
        return find_link_user(self.session, token, purpose, self.now)

    def confirm_email(self, token: str) -> bool:
        """Return whether `token` was valid."""
        user = consume_link_token(self.session, token, LinkPurpose.EMAIL_CONFIRMATION, self.now)
        if user is None:
            return False
        self._mark_email_confirmed(user)
        return True

    def request_password_reset(self, email: str, language: Language | None) -> None:
        """Queue a reset mail. An unknown `email` runs the same statements, for similar timing."""
        limiter = self._rate_limiter
        limiter.count_attempt(RESET_REQUESTS_PER_CLIENT_AND_EMAIL, self.client_network, email)
        limiter.count_attempt(RESET_REQUESTS_PER_CLIENT, self.client_network)
        with suppress(RateLimitedError):
            limiter.count_attempt(RESET_MAILS_PER_EMAIL, email)
            add_outbox_mail(self.session, email, LinkPurpose.PASSWORD_RESET, self.now, language)

    def reset_password(self, token: str, password: str) -> bool:
        """Set the password and revoke every session. Return whether `token` was valid."""
        user = consume_link_token(self.session, token, LinkPurpose.PASSWORD_RESET, self.now)
        if user is None:
            return False
        user.password_hash = hash_password(password)
        revoke_user_sessions(self.session, user.id)
        self._exemptions.exempt_all_networks(user)
        # Opening the reset link proves access to the mailbox.
        self._mark_email_confirmed(user)
        return True

    def delete_user(self, user: User) -> None:
        """Every table that holds a user's data cascades from `user_profile`."""
        self.session.exec(delete(User).where(col(User.id) == user.id))

    @property
    def _rate_limiter(self) -> RateLimiter:
        return RateLimiter(self.session, self.settings.secret_key, self.now)

    @property
    def _exemptions(self) -> SignInExemptions:
        return SignInExemptions(self.session, self.settings.secret_key, self.now)

    def _start_session(self, user: User) -> AuthSession:
        self._exemptions.exempt_network(user, self.client_network)
        token = create_session_token(self.session, self.settings, user.id, self.now)
        return AuthSession(token=token, user=build_user_profile(user))

    def _mark_email_confirmed(self, user: User) -> None:
        user.email_confirmed_at = user.email_confirmed_at or self.now
