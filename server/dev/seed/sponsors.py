def seed_sponsors() -> None:
    pass
