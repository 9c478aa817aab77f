"""Throwaway signing keys in the formats that Apple and Google issue. No wallet trusts them."""

import json
from datetime import UTC, datetime, timedelta
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.x509.oid import NameOID

PASS_TYPE_IDENTIFIER = "pass.example.turnout"
TEAM_IDENTIFIER = "TURNOUTDEV"
CERTIFICATE_LIFETIME = timedelta(days=3650)


def write_wallet_keys(directory: Path) -> None:
    authority_key, pass_key, google_key = (
        rsa.generate_private_key(public_exponent=65537, key_size=2048) for _ in range(3)
    )
    authority_name = x509.Name([x509.NameAttribute(NameOID.COMMON_NAME, "Throwaway WWDR")])
    pass_name = x509.Name(
        [
            x509.NameAttribute(NameOID.USER_ID, PASS_TYPE_IDENTIFIER),
            x509.NameAttribute(NameOID.COMMON_NAME, f"Pass Type ID: {PASS_TYPE_IDENTIFIER}"),
            x509.NameAttribute(NameOID.ORGANIZATIONAL_UNIT_NAME, TEAM_IDENTIFIER),
        ]
    )

    def issue_certificate(subject: x509.Name, key: rsa.RSAPrivateKey) -> str:
        now = datetime.now(UTC)
        constraints = x509.BasicConstraints(ca=key is authority_key, path_length=None)
        certificate = (
            x509.CertificateBuilder()
            .subject_name(subject)
            .issuer_name(authority_name)
            .public_key(key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(now - timedelta(days=1))
            .not_valid_after(now + CERTIFICATE_LIFETIME)
            .add_extension(constraints, critical=True)
            .sign(authority_key, hashes.SHA256())
        )
        return certificate.public_bytes(serialization.Encoding.PEM).decode()

    service_account = {
        "client_email": "turnout-wallet@turnout-development.iam.gserviceaccount.example",
        "private_key": _serialize_key(google_key),
    }
    (directory / "apple-wwdr.pem").write_text(issue_certificate(authority_name, authority_key))
    (directory / "apple-certificate.pem").write_text(issue_certificate(pass_name, pass_key))
    (directory / "apple-key.pem").write_text(_serialize_key(pass_key))
    (directory / "google-service-account.json").write_text(json.dumps(service_account))


def _serialize_key(key: rsa.RSAPrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
