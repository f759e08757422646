import factory
from rest_framework.test import APIClient

from accounts.models import Owner
from accounts.services import register_owner
from accounts.sessions import create_session

PASSWORD = "lavender-terrace-7"


class OwnerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Owner

    email = factory.Sequence(lambda index: f"owner{index}@example.com")
    password = PASSWORD
    currency = "EUR"

    @classmethod
    def _create(cls, model_class, **fields):
        return register_owner(**fields)


def create_api_client(owner):
    return create_bearer_client(create_session(owner).access_token)


def create_bearer_client(access_token):
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})
