from django.urls import path

from gumleaf.accounts import views

urlpatterns = [
    path("me", views.CurrentUserView.as_view()),
    path("centres", views.CentreListView.as_view()),
]
