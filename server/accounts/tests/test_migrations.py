import pytest
from django.core.management import call_command

from accounts.models import Owner
from accounts.tests.factories import OwnerFactory
from reservations.tests.factories import ReservationFactory


@pytest.mark.django_db(transaction=True)
def test_upper_bound_starts_at_the_reservation_count_of_each_owner(unit):
    ReservationFactory.create_batch(2, unit=unit, status="cancelled")
    OwnerFactory(email="ken@example.com")
    call_command("migrate", "accounts", "0001", verbosity=0)

    call_command("migrate", verbosity=0)

    assert dict(Owner.objects.values_list("email", "reservation_count_upper_bound")) == {
        "ana@example.com": 2,
        "ken@example.com": 0,
    }
