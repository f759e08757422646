from django.apps.registry import Apps
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def count_reservations(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    owner_model = apps.get_model("accounts", "Owner")
    for owner in owner_model.objects.iterator():
        owner.reservation_count_upper_bound = owner.reservation_set.filter(deleted_at=None).count()
        owner.save(update_fields=["reservation_count_upper_bound"])


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("reservations", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="owner",
            name="reservation_count_upper_bound",
            field=models.PositiveBigIntegerField(db_default=0, default=0),
        ),
        migrations.RunPython(count_reservations, migrations.RunPython.noop),
    ]
