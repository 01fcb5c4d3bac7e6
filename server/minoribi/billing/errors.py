from minoribi.errors import ConflictError, ServiceUnavailableError, UnprocessableError


class InvalidReceiptError(UnprocessableError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_receipt", message)


class PurchasePendingError(ConflictError):
    def __init__(self) -> None:
        super().__init__("purchase_pending", "The purchase is awaiting payment")


class StoreUnavailableError(ServiceUnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("store_unavailable", message)
