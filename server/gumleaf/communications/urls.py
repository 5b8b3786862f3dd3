from django.urls import path

from gumleaf.communications import views

urlpatterns = [path("screenshots", views.ScreenshotUploadView.as_view())]
