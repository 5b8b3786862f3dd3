# Imported at start-up so that @shared_task binds to this Celery application.
from gumleaf.config.celery import app as celery_app

__all__ = ["celery_app"]
