"""A certificate chain shaped like the App Store's, with keys generated for the test run."""

from base64 import b64encode
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def generate_key():
    return ec.generate_private_key(ec.SECP256R1())


def serialize_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())


def issue_certificate(name, key, issuer_name, issuer_key, *, is_authority, marker_oid=None):
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2000, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2100, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
            critical=False,
        )
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(Encoding.DER)


class CertificateChain:
    def __init__(self):
        root_key, intermediate_key, self.leaf_key = generate_key(), generate_key(), generate_key()
        self.root = issue_certificate("Root", root_key, "Root", root_key, is_authority=True)
        self.intermediate = issue_certificate(
            "Intermediate",
            intermediate_key,
            "Root",
            root_key,
            is_authority=True,
            marker_oid=INTERMEDIATE_OID,
        )
        self.leaf = issue_certificate(
            "Leaf",
            self.leaf_key,
            "Intermediate",
            intermediate_key,
            is_authority=False,
            marker_oid=LEAF_OID,
        )

    def sign_payload(self, payload):
        certificates = [self.leaf, self.intermediate, self.root]
        header = {"x5c": [b64encode(certificate).decode() for certificate in certificates]}
        signing_key = jwt.Key.load(self.leaf_key, "ES256")
        return jwt.encode(payload, signing_key, algorithm="ES256", headers=header)
