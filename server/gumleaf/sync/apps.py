from django.apps import AppConfig


class SyncConfig(AppConfig):
    name = "gumleaf.sync"
    verbose_name = "Spreadsheets"
