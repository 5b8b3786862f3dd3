from gumleaf.centres.models import Centre


def lock_centre(centre: Centre) -> None:
    """Serialize record writes at the centre until the current transaction ends.

    Record rules read before they write, and cards list children in any order. One lock for each
    centre prevents both lost checks and deadlocks.
    """
    Centre.objects.select_for_update(no_key=True).values_list("pk").get(pk=centre.pk)
