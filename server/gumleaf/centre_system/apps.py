from django.apps import AppConfig


class CentreSystemConfig(AppConfig):
    name = "gumleaf.centre_system"
    verbose_name = "Centre system"
