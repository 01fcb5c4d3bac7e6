"""Create the tables of users, sessions, link tokens, the mail outbox and rate limits."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def create_user_id_column() -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey("user_profile.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid(), foreign_key, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "user_profile",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.String(), nullable=False, unique=True),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("language", sa.String(32), nullable=False),
        sa.Column("last_station_id", sa.String()),
        sa.Column("email_confirmed_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_user_id_column(),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "link_token",
        sa.Column("token_hash", sa.String(), primary_key=True),
        create_user_id_column(),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "outbox_mail",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_user_id_column(),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("language", sa.String(32), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("key_hash", sa.String(), primary_key=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("rate_limit_counter")
    op.drop_table("outbox_mail")
    op.drop_table("link_token")
    op.drop_table("user_session")
    op.drop_table("user_profile")
