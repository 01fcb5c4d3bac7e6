from collections.abc import Mapping

from minoribi.billing.settings import BillingSettings

StoreVerifiers = Mapping[str, object]


def create_store_verifiers(settings: BillingSettings) -> StoreVerifiers:
    return {}
