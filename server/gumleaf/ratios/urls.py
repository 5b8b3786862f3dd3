from django.urls import path

from gumleaf.ratios import views

urlpatterns = [path("ratios", views.RatioListView.as_view())]
