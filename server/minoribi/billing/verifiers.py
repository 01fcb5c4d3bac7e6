import json
from collections.abc import Mapping
from hashlib import sha256
from pathlib import Path

from minoribi.billing.app_store import AppStoreVerifier
from minoribi.billing.google_play import GooglePlayVerifier
from minoribi.billing.settings import BillingSettings
from minoribi.billing.stores import Store, StoreVerifier
from minoribi.errors import ServiceUnavailableError

# Apple Root CA - G3, in DER encoding.
APPLE_ROOT_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"

StoreVerifiers = Mapping[Store, StoreVerifier]


def create_store_verifiers(settings: BillingSettings) -> StoreVerifiers:
    verifiers: dict[Store, StoreVerifier] = {}
    if (
        settings.apple_bundle_id
        and settings.apple_app_id
        and settings.apple_issuer_id
        and settings.apple_key_id
        and settings.apple_private_key_file
        and settings.apple_root_certificate_file
    ):
        verifiers[Store.APPLE] = AppStoreVerifier(
            root_certificate=read_pinned_certificate(settings.apple_root_certificate_file),
            bundle_id=settings.apple_bundle_id,
            app_apple_id=settings.apple_app_id,
            issuer_id=settings.apple_issuer_id,
            key_id=settings.apple_key_id,
            private_key=settings.apple_private_key_file.read_bytes(),
        )
    if settings.google_play_package_name and settings.google_play_service_account_file:
        verifiers[Store.GOOGLE] = GooglePlayVerifier(
            package_name=settings.google_play_package_name,
            service_account_key=json.loads(settings.google_play_service_account_file.read_bytes()),
        )
    return verifiers


def read_pinned_certificate(path: Path) -> bytes:
    certificate = path.read_bytes()
    fingerprint = sha256(certificate).hexdigest()
    if fingerprint != APPLE_ROOT_SHA256:
        raise ValueError(
            f"APPLE_ROOT_CERTIFICATE_FILE has SHA-256 {fingerprint}; "
            f"expected {APPLE_ROOT_SHA256} (AppleRootCA-G3.cer)"
        )
    return certificate


def get_verifier(verifiers: StoreVerifiers, store: Store) -> StoreVerifier:
    if store not in verifiers:
        raise ServiceUnavailableError(
            "store_not_configured", f"The server has no credentials for store '{store}'"
        )
    return verifiers[store]
