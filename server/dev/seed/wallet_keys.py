def seed_wallet_keys() -> None:
    pass
