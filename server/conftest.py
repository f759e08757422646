from datetime import UTC, datetime

import hypothesis
import pytest
from django.core.cache import cache
from django.utils import timezone

from accounts.tests.factories import OwnerFactory, create_api_client
from units.tests.factories import UnitFactory

# The date on which the first sample feeds were fetched.
START_TIME = datetime(2031, 3, 10, 9, tzinfo=UTC)

hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(START_TIME)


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
