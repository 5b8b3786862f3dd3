from django.urls import path

from gumleaf.families import views

urlpatterns = [
    path("contacts", views.ContactListView.as_view()),
    path("balances", views.BalanceListView.as_view()),
]
