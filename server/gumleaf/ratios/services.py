from gumleaf.ratios.models import RatioRule
from gumleaf.ratios.published_rules import list_published_rules


def restore_published_rules() -> None:
    """Insert any seeded rule that is absent, as after a database flush. Existing rows are kept."""
    rules = [RatioRule(**values) for values in list_published_rules()]
    RatioRule.objects.bulk_create(rules, ignore_conflicts=True)
