from uuid import UUID

from django.contrib.auth import authenticate

from accounts.errors import AccountDeletedError, InvalidCredentialsError
from accounts.models import Owner


def get_owner_by_credentials(*, email: str, password: str) -> Owner:
    owner = authenticate(email=email, password=password)
    if owner is None:
        raise InvalidCredentialsError
    return owner


def lock_owner(owner_id: UUID) -> Owner:
    """Return the owner, whose row stays locked until the surrounding transaction ends."""
    try:
        # A plain FOR UPDATE would deadlock with inserts that reference the owner.
        return Owner.objects.select_for_update(no_key=True).get(id=owner_id)
    except Owner.DoesNotExist:
        raise AccountDeletedError from None
