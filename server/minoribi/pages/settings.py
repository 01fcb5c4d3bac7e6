from pydantic import EmailStr

from minoribi.environment import EnvironmentSettings


class PageSettings(EnvironmentSettings):
    """The operator's details on the legal pages. A detail that is not set is left out."""

    operator_name: str | None = None
    operator_address: str | None = None
    operator_email: EmailStr | None = None
