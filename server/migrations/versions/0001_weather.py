"""Create the weather tables and the 48 regions."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

# id, JIS prefecture code, Japanese name, English name; in display order.
REGIONS = [
    ("hokkaido-north-east", 1, "北海道（道北・道東）", "Hokkaido North/East"),
    ("hokkaido-central-south", 1, "北海道（道央・道南）", "Hokkaido Central/South"),
    ("aomori", 2, "青森県", "Aomori"),
    ("iwate", 3, "岩手県", "Iwate"),
    ("miyagi", 4, "宮城県", "Miyagi"),
    ("akita", 5, "秋田県", "Akita"),
    ("yamagata", 6, "山形県", "Yamagata"),
    ("fukushima", 7, "福島県", "Fukushima"),
    ("ibaraki", 8, "茨城県", "Ibaraki"),
    ("tochigi", 9, "栃木県", "Tochigi"),
    ("gunma", 10, "群馬県", "Gunma"),
    ("saitama", 11, "埼玉県", "Saitama"),
    ("chiba", 12, "千葉県", "Chiba"),
    ("tokyo", 13, "東京都", "Tokyo"),
    ("kanagawa", 14, "神奈川県", "Kanagawa"),
    ("niigata", 15, "新潟県", "Niigata"),
    ("toyama", 16, "富山県", "Toyama"),
    ("ishikawa", 17, "石川県", "Ishikawa"),
    ("fukui", 18, "福井県", "Fukui"),
    ("yamanashi", 19, "山梨県", "Yamanashi"),
    ("nagano", 20, "長野県", "Nagano"),
    ("gifu", 21, "岐阜県", "Gifu"),
    ("shizuoka", 22, "静岡県", "Shizuoka"),
    ("aichi", 23, "愛知県", "Aichi"),
    ("mie", 24, "三重県", "Mie"),
    ("shiga", 25, "滋賀県", "Shiga"),
    ("kyoto", 26, "京都府", "Kyoto"),
    ("osaka", 27, "大阪府", "Osaka"),
    ("hyogo", 28, "兵庫県", "Hyogo"),
    ("nara", 29, "奈良県", "Nara"),
    ("wakayama", 30, "和歌山県", "Wakayama"),
    ("tottori", 31, "鳥取県", "Tottori"),
    ("shimane", 32, "島根県", "Shimane"),
    ("okayama", 33, "岡山県", "Okayama"),
    ("hiroshima", 34, "広島県", "Hiroshima"),
    ("yamaguchi", 35, "山口県", "Yamaguchi"),
    ("tokushima", 36, "徳島県", "Tokushima"),
    ("kagawa", 37, "香川県", "Kagawa"),
    ("ehime", 38, "愛媛県", "Ehime"),
    ("kochi", 39, "高知県", "Kochi"),
    ("fukuoka", 40, "福岡県", "Fukuoka"),
    ("saga", 41, "佐賀県", "Saga"),
    ("nagasaki", 42, "長崎県", "Nagasaki"),
    ("kumamoto", 43, "熊本県", "Kumamoto"),
    ("oita", 44, "大分県", "Oita"),
    ("miyazaki", 45, "宮崎県", "Miyazaki"),
    ("kagoshima", 46, "鹿児島県", "Kagoshima"),
    ("okinawa", 47, "沖縄県", "Okinawa"),
]


def upgrade() -> None:
    region_table = op.create_table(
        "region",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("prefecture_code", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False, unique=True),
    )
    op.bulk_insert(
        region_table,
        [
            dict(zip(region_table.columns.keys(), (*region, sort_order), strict=True))
            for sort_order, region in enumerate(REGIONS, start=1)
        ],
    )
    op.create_table(
        "station",
        sa.Column("id", sa.Text(collation="C"), primary_key=True),
        sa.Column("region_id", sa.String(), sa.ForeignKey("region.id"), nullable=False),
        sa.Column("prefecture_code", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("name_kana", sa.String(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("elevation_m", sa.Double(), nullable=False),
        sa.Column("has_sunshine", sa.Boolean(), nullable=False),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("first_observation_date", sa.Date()),
        sa.Column("last_observation_date", sa.Date()),
    )
    op.create_index(
        "station_single_trial_idx",
        "station",
        ["is_trial"],
        unique=True,
        postgresql_where=sa.text("is_trial"),
    )
    op.create_table(
        "daily_observation",
        sa.Column("station_id", sa.Text(collation="C"), primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("mean_c", sa.Double()),
        sa.Column("max_c", sa.Double()),
        sa.Column("min_c", sa.Double()),
        sa.Column("precip_mm", sa.Double()),
        sa.Column("sunshine_h", sa.Double()),
    )
    op.create_table(
        "daily_normal",
        sa.Column(
            "station_id", sa.Text(collation="C"), sa.ForeignKey("station.id"), primary_key=True
        ),
        sa.Column("month_day", sa.String(5), primary_key=True),
        sa.Column("mean_c", sa.Double(), nullable=False),
        sa.Column("max_c", sa.Double()),
        sa.Column("min_c", sa.Double()),
        sa.Column("precip_mm", sa.Double()),
        sa.Column("sunshine_h", sa.Double()),
    )


def downgrade() -> None:
    for table_name in ("daily_normal", "daily_observation", "station", "region"):
        op.drop_table(table_name)
