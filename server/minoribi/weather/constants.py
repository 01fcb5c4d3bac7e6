PREFECTURE_COUNT = 47
# The days of a common year. A normal for 29 February is never used.
NORMAL_DAY_COUNT = 365
