from django.urls import path, re_path

from dev.centre_system import views

urlpatterns = [
    path("", views.show_payloads),
    path("mode", views.set_mode),
    path("received", views.list_payloads),
    re_path(r"^(?P<resource>messages|incident-drafts|tickets|records)$", views.receive_payload),
]
