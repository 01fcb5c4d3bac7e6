"""Add the advanced settings, preset and reminder of a simulation."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def build_columns() -> list[sa.Column[Any]]:
    # The defaults leave the result of an existing simulation unchanged.
    return [
        sa.Column("base_method", sa.String(), nullable=False, server_default="threshold"),
        sa.Column("upper_cutoff_c", sa.Double()),
        sa.Column("field_offset_c", sa.Double(), nullable=False, server_default="0"),
        sa.Column("forecast_offset_c", sa.Double(), nullable=False, server_default="0"),
        sa.Column("second_target_cd", sa.Double()),
        sa.Column("preset_id", sa.String()),
        sa.Column("reminder_days_before", sa.Integer()),
    ]


def upgrade() -> None:
    for column in build_columns():
        op.add_column("simulation", column)


def downgrade() -> None:
    for column in build_columns():
        op.drop_column("simulation", column.name)
