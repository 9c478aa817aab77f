from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("content", "0001_initial")]

    operations = [
        migrations.RemoveConstraint("contentitem", "content_has_either_url_or_file"),
        migrations.RenameField("contentitem", "url", "file_url"),
        migrations.AlterField(
            "contentitem",
            "kind",
            models.CharField(
                choices=[
                    ("presentation", "Presentation"),
                    ("certificate", "Certificate"),
                    ("link", "Link"),
                ],
                max_length=16,
            ),
        ),
        migrations.AddField("contentitem", "is_enabled", models.BooleanField(default=True)),
        migrations.AddField(
            "contentitem", "signer_name", models.CharField(blank=True, max_length=80)
        ),
        migrations.AddField(
            "contentitem", "signer_role", models.CharField(blank=True, max_length=80)
        ),
        migrations.AddConstraint(
            "contentitem",
            models.CheckConstraint(
                condition=models.Q(kind="certificate")
                | (models.Q(file_url=None) ^ models.Q(file="")),
                name="listed_content_has_url_or_file",
            ),
        ),
        migrations.AddConstraint(
            "contentitem",
            models.UniqueConstraint(
                fields=["event"], condition=models.Q(kind="certificate"), name="one_certificate"
            ),
        ),
    ]
