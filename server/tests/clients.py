from rest_framework.test import APIClient

from gumleaf.accounts.sessions import create_session


def create_client(user):
    return APIClient(headers={"Authorization": f"Bearer {create_session(user)}"})
