from pydantic_settings import BaseSettings


class ImportSettings(BaseSettings):
    pass
