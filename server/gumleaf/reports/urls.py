from django.urls import include, path

urlpatterns = [
    path("", include("gumleaf.reports.day.urls")),
    path("", include("gumleaf.reports.floor.urls")),
    path("", include("gumleaf.reports.roll.urls")),
]
