from pydantic_settings import BaseSettings


class PageSettings(BaseSettings):
    pass
