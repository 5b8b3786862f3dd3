from django.urls import path

from gumleaf.reports.day import views

urlpatterns = [
    path("roster", views.RosterListView.as_view()),
    path("team", views.TeamListView.as_view()),
    path("briefing", views.BriefingListView.as_view()),
    path("summary", views.SummaryListView.as_view()),
]
