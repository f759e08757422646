from django.urls import path

from accounts import views
from accounts.deletion_page import AccountDeletionPageView

urlpatterns = [
    path("auth/register", views.RegistrationView.as_view()),
    path("auth/login", views.LoginView.as_view()),
    path("auth/refresh", views.TokenRefreshView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("auth/password-reset", views.PasswordResetView.as_view()),
    path("auth/password-reset/confirm", views.PasswordResetConfirmationView.as_view()),
    path("auth/password-change", views.PasswordChangeView.as_view()),
    path("auth/account-deletion", views.AccountDeletionView.as_view()),
    path("delete-account", AccountDeletionPageView.as_view()),
]
