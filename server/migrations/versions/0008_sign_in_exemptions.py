"""Create the table of exemptions from the sign-in limit per e-mail address."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    owner = sa.ForeignKey("user_profile.id", ondelete="CASCADE")
    op.create_table(
        "sign_in_exemption",
        sa.Column("user_id", sa.Uuid(), owner, primary_key=True),
        sa.Column("network_hash", sa.String(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("sign_in_exemption")
