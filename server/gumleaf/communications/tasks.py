from celery import shared_task

from gumleaf.communications.tickets.screenshots import delete_unconfirmed_screenshots


@shared_task
def purge_unconfirmed_screenshots() -> None:
    delete_unconfirmed_screenshots()
