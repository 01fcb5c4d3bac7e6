from enum import StrEnum


class Scope(StrEnum):
    PREFECTURE = "prefecture"
    ALL = "all"


# The same ids in both stores. services/billing/storeBilling.ts buys them.
PRODUCT_SCOPES = {
    "minoribi.prefecture.yearly": Scope.PREFECTURE,
    "minoribi.all.yearly": Scope.ALL,
}
