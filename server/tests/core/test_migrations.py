from django.core.management import call_command


def test_every_model_change_has_a_migration(capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out.strip() == "No changes detected"
