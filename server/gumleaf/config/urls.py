from django.contrib import admin
from django.urls import include, path
from django.views.generic import RedirectView

urlpatterns = [
    path("", RedirectView.as_view(pattern_name="admin:index")),
    path("admin/", admin.site.urls),
    path("", include("gumleaf.accounts.urls")),
    path("", include("gumleaf.actions.urls")),
    path("", include("gumleaf.assistant.urls")),
    path("", include("gumleaf.communications.urls")),
    path("", include("gumleaf.families.urls")),
    path("", include("gumleaf.help_guide.urls")),
    path("", include("gumleaf.ratios.urls")),
    path("", include("gumleaf.reports.urls")),
    path("", include("gumleaf.sync.urls")),
]

handler400 = "gumleaf.common.exception_handler.render_bad_request"
handler404 = "gumleaf.common.exception_handler.render_not_found"
handler500 = "gumleaf.common.exception_handler.render_server_error"
