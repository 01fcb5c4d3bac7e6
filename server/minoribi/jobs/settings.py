from pydantic import SecretStr

from minoribi.environment import EnvironmentSettings


class JobSettings(EnvironmentSettings):
    redis_url: SecretStr | None = None

    def get_broker_url(self) -> str:
        if self.redis_url is None:
            raise ValueError("REDIS_URL must be set to run background jobs")
        return self.redis_url.get_secret_value()
