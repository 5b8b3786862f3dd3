import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "gumleaf.config.settings")

app = Celery("gumleaf")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
