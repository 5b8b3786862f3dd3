from django.urls import path

from gumleaf.actions import views

urlpatterns = [
    path("actions", views.ActionListView.as_view()),
    path("actions/<uuid:pk>", views.ActionDetailView.as_view()),
    path("actions/<uuid:pk>/confirm", views.ActionConfirmView.as_view()),
    path("actions/<uuid:pk>/cancel", views.ActionCancelView.as_view()),
    path("actions/<uuid:pk>/undo", views.ActionUndoView.as_view()),
]
