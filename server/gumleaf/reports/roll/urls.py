from django.urls import path

from gumleaf.reports.roll import views

urlpatterns = [path("emergency-roll", views.EmergencyRollView.as_view())]
