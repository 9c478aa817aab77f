def seed_messages() -> None:
    pass
