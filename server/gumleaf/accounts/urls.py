from django.urls import path

from gumleaf.accounts import auth_views, password_pages, views

urlpatterns = [
    path("me", views.CurrentUserView.as_view()),
    path("centres", views.CentreListView.as_view()),
    path("auth/login", auth_views.LoginView.as_view()),
    path("auth/verify", auth_views.VerifyView.as_view()),
    path("auth/resend", auth_views.ResendView.as_view()),
    path("auth/logout", auth_views.LogoutView.as_view()),
    path("auth/password-reset", auth_views.PasswordResetView.as_view()),
    path("password/reset", password_pages.PasswordResetPage.as_view(), name="password_reset"),
    path(
        "password/sent", password_pages.PasswordResetDonePage.as_view(), name="password_reset_done"
    ),
    path(
        "password/choose/<uidb64>/<token>",
        password_pages.PasswordResetConfirmPage.as_view(),
        name="password_reset_confirm",
    ),
    path(
        "password/saved",
        password_pages.PasswordResetCompletePage.as_view(),
        name="password_reset_complete",
    ),
]
