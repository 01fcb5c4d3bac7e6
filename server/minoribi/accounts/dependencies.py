from typing import Annotated

from fastapi import Depends

from minoribi.accounts.models import User


def get_optional_user() -> User | None:
    return None


def get_current_user() -> User:
    raise NotImplementedError


OptionalUser = Annotated[User | None, Depends(get_optional_user)]
CurrentUser = Annotated[User, Depends(get_current_user)]
