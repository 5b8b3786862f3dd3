from django.urls import path

from gumleaf.reports.floor import views

urlpatterns = [
    path("room-status", views.RoomStatusListView.as_view()),
    path("children/<uuid:pk>/status", views.ChildStatusView.as_view()),
]
