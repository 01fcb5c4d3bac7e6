from typing import Self

from pydantic import FilePath, model_validator

from minoribi.environment import EnvironmentSettings


class BillingSettings(EnvironmentSettings):
    """A store is enabled by giving all of its settings, and disabled by giving none."""

    apple_bundle_id: str | None = None
    apple_app_id: int | None = None
    apple_issuer_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_file: FilePath | None = None
    apple_root_certificate_file: FilePath | None = None
    google_play_package_name: str | None = None
    google_play_service_account_file: FilePath | None = None

    @model_validator(mode="after")
    def reject_incomplete_store(self) -> Self:
        for prefix in ("apple_", "google_play_"):
            values = {name: value for name, value in self if name.startswith(prefix)}
            missing_names = [name.upper() for name, value in values.items() if not value]
            if 0 < len(missing_names) < len(values):
                raise ValueError(f"Incomplete store settings: set {', '.join(missing_names)}")
        return self
