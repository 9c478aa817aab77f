def seed_follow_up() -> None:
    pass
