from django.contrib.admin import apps as admin_apps


class GumleafAdminConfig(admin_apps.AdminConfig):
    # This configures django.contrib.admin, so Django must not pick it for gumleaf.accounts.
    default = False
    default_site = "gumleaf.accounts.admin_site.GumleafAdminSite"
