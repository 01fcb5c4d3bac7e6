from pathlib import Path

from pydantic import Field, SecretStr

from minoribi.environment import EnvironmentSettings


class ImportSettings(EnvironmentSettings):
    # Without it the upload routes are closed.
    operator_token: SecretStr | None = Field(default=None, min_length=16)
    # Holds uploads and error reports. The API and the worker must see the same directory.
    import_directory: Path = Path(__file__).parents[2] / "uploads"
    import_max_upload_bytes: int = Field(default=512 * 1024 * 1024, ge=1)
