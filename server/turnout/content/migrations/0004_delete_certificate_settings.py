from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("content", "0003_move_certificates")]

    operations = [migrations.DeleteModel("CertificateSettings")]
