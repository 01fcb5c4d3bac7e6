from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class User(SQLModel, table=True):
    __tablename__ = "user_profile"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
