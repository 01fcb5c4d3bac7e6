"""A store that believes the receipts of the app's fake billing, dev/fakes/billing.ts."""

from uuid import UUID

from pydantic import AwareDatetime, ValidationError

from minoribi.billing.errors import InvalidReceiptError, StoreUnavailableError
from minoribi.billing.products import PRODUCT_SCOPES, Scope
from minoribi.billing.stores import Store, StoreVerifier, SubscriptionState
from minoribi.billing.verifiers import StoreVerifiers
from minoribi.schemas import ApiSchema

PRODUCT_IDS = {scope: product_id for product_id, scope in PRODUCT_SCOPES.items()}


class FakeReceipt(ApiSchema):
    subscription_id: str
    plan_id: Scope
    user_id: UUID
    purchased_at: AwareDatetime
    expires_at: AwareDatetime


class FakeStoreVerifier(StoreVerifier):
    def __init__(self, store: Store) -> None:
        self._store = store
        self._latest_receipts: dict[str, FakeReceipt] = {}

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        try:
            fake_receipt = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError("receipt was not issued by the fake store") from error
        subscription_id = fake_receipt.subscription_id
        latest_receipt = self._latest_receipts.get(subscription_id, fake_receipt)
        if fake_receipt.purchased_at >= latest_receipt.purchased_at:
            self._latest_receipts[subscription_id] = fake_receipt
        return self.fetch_subscription(subscription_id, is_sandbox=True)

    def fetch_subscription(self, receipt_ref: str, *, is_sandbox: bool) -> SubscriptionState:
        if receipt_ref not in self._latest_receipts:
            raise StoreUnavailableError("The fake store forgets its subscriptions on restart")
        receipt = self._latest_receipts[receipt_ref]
        return SubscriptionState(
            store=self._store,
            receipt_ref=receipt_ref,
            product_id=PRODUCT_IDS[receipt.plan_id],
            expires_at=receipt.expires_at,
            is_sandbox=is_sandbox,
            buyer_id=receipt.user_id,
        )


def create_fake_store_verifiers() -> StoreVerifiers:
    return {store: FakeStoreVerifier(store) for store in Store}
