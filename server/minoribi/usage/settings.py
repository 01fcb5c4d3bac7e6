from pydantic import Field

from minoribi.environment import EnvironmentSettings


class UsageSettings(EnvironmentSettings):
    usage_retention_days: int = Field(default=180, ge=1, le=3650)
