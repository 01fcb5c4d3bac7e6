"""Create the billing tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "entitlement",
        sa.Column("source", sa.String(32), primary_key=True),
        sa.Column("receipt_ref", sa.String(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("user_profile.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("scope", sa.String(32), nullable=False),
        sa.Column("prefecture_codes", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True)),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "prefecture_choice",
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("user_profile.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("prefecture_code", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    op.drop_table("prefecture_choice")
    op.drop_table("entitlement")
