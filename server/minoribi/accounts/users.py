from uuid import UUID

from sqlmodel import Session, select

from minoribi.accounts.models import User
from minoribi.accounts.schemas import normalize_email


def find_user_by_email(session: Session, email: str) -> User | None:
    """Accepts any spelling that sign-in accepts. Text that is not an address finds nobody."""
    try:
        normalized_email = normalize_email(email)
    except ValueError:
        return None
    return session.exec(select(User).where(User.email == normalized_email)).first()


def lock_user(session: Session, user_id: UUID) -> bool:
    """Serialize changes to a user's data until commit. Return False if the user does not exist."""
    statement = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    return session.exec(statement).first() is not None
