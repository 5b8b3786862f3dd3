from django.urls import include, path

from dev import views
from dev.kiosk import KioskPage
from gumleaf.config import urls as production_urls

urlpatterns = [
    path("dev/centre-system/", include("dev.centre_system.urls")),
    path("dev/faults", views.FaultView.as_view()),
    path("dev/kiosk", KioskPage.as_view()),
    path("dev/logins", views.LoginListView.as_view()),
    path("dev/mail", views.MailListView.as_view()),
    path("dev/scenario", views.ScenarioView.as_view()),
    path("dev/session", views.SessionView.as_view()),
    path("dev/sms", views.SmsListView.as_view()),
    path("", include(production_urls)),
]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
