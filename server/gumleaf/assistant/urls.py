from django.urls import path

from gumleaf.assistant import views

urlpatterns = [
    path("capabilities", views.CapabilitiesView.as_view()),
    path("chat", views.ChatView.as_view()),
    path("chat/messages", views.MessageListView.as_view()),
    path("transcriptions", views.TranscriptionView.as_view()),
]
