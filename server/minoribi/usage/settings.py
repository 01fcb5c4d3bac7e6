from pydantic import Field
from pydantic_settings import BaseSettings


class UsageSettings(BaseSettings):
    usage_retention_days: int = Field(default=180, ge=1, le=3650)
