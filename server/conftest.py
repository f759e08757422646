import pytest
from django.core.cache import cache
from django.utils import timezone

from accounts.tests.factories import OwnerFactory, create_api_client
from units.tests.factories import UnitFactory


@pytest.fixture(autouse=True)
def _reset_rate_limits():
    cache.clear()


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(timezone.now() + duration)


@pytest.fixture
def owner(db):
    return OwnerFactory(email="ana@example.com")


@pytest.fixture
def api_client(owner):
    return create_api_client(owner)


@pytest.fixture
def other_api_client(db):
    """A client of a second owner, who must never see or change the records of `owner`."""
    return create_api_client(OwnerFactory())


@pytest.fixture
def unit(owner):
    return UnitFactory(owner=owner, name="Garden Room")
