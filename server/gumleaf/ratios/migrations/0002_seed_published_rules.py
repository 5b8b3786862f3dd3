from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from gumleaf.ratios.published_rules import list_published_rules


def seed_published_rules(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    model = apps.get_model("ratios", "RatioRule")
    rules = [model(**values) for values in list_published_rules()]
    model.objects.bulk_create(rules, ignore_conflicts=True)


class Migration(migrations.Migration):
    dependencies = [("ratios", "0001_initial")]

    operations = [migrations.RunPython(seed_published_rules, migrations.RunPython.noop)]
