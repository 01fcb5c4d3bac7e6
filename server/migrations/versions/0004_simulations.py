"""Create the tables of saved and deleted simulations."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def build_key_columns() -> list[sa.Column[UUID]]:
    owner = sa.ForeignKey("user_profile.id", ondelete="CASCADE")
    return [
        sa.Column("user_id", sa.Uuid(), owner, primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
    ]


def upgrade() -> None:
    op.create_table(
        "simulation",
        *build_key_columns(),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("station_id", sa.String(), nullable=False),
        sa.Column("pattern", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date()),
        sa.Column("end_date", sa.Date()),
        sa.Column("target_cd", sa.Double()),
        sa.Column("base_c", sa.Double()),
        sa.Column("reference_today", sa.Date(), nullable=False),
        sa.Column("result_start", sa.Date(), nullable=False),
        sa.Column("result_end", sa.Date()),
        sa.Column("result_total", sa.Double(), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("is_reference_date_fixed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table("simulation_tombstone", *build_key_columns())


def downgrade() -> None:
    op.drop_table("simulation_tombstone")
    op.drop_table("simulation")
