from minoribi.billing.verifiers import StoreVerifiers


def create_fake_store_verifiers() -> StoreVerifiers:
    return {}
