import pytest
from django.utils import timezone


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    """Keep a test's own duration out of the lifetimes of tokens, codes and rate limits."""
    time_machine.move_to(timezone.now(), tick=False)
