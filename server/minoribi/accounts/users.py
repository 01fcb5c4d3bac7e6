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
