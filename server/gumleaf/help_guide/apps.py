from django.apps import AppConfig


class HelpGuideConfig(AppConfig):
    name = "gumleaf.help_guide"
    verbose_name = "Help guide"
