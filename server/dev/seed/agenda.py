def seed_agenda() -> None:
    pass
