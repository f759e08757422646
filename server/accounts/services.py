from uuid import UUID

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.errors import DuplicateEmailError
from accounts.models import DeletedOwner, DeviceSession, Owner, PasswordResetCode
from accounts.selectors import lock_owner
from accounts.sessions import revoke_all_sessions
from core.errors import InvalidFieldError
from owner_settings.services import create_settings, delete_logo


def register_owner(*, email: str, password: str, currency: str) -> Owner:
    owner = Owner(email=email)
    validate_password_strength(owner, password, field_name="password")
    owner.set_password(password)
    with transaction.atomic():
        try:
            owner.save()
        except IntegrityError:
            raise DuplicateEmailError from None
        create_settings(owner.id, currency=currency)
    return owner


def change_password(owner: Owner, *, password: str, new_password: str) -> None:
    verify_password(owner, password)
    validate_password_strength(owner, new_password, field_name="new_password")
    replace_password(owner.id, new_password)


@transaction.atomic
def replace_password(owner_id: UUID, new_password: str) -> None:
    """Store `new_password` and revoke every token and reset code issued before it."""
    owner = lock_owner(owner_id)
    owner.set_password(new_password)
    owner.save(update_fields=["password"])
    PasswordResetCode.objects.filter(owner=owner).delete()
    revoke_all_sessions(owner_id)


@transaction.atomic
def delete_account(owner_id: UUID) -> None:
    owner = lock_owner(owner_id)
    revoke_all_sessions(owner_id)
    delete_logo(owner_id)
    DeletedOwner.objects.create(id=owner_id)
    owner.delete()


def delete_expired_credentials() -> None:
    now = timezone.now()
    PasswordResetCode.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(created_at__lt=now - RefreshToken.lifetime).delete()
    DeletedOwner.objects.filter(deleted_at__lt=now - RefreshToken.lifetime).delete()


def verify_password(owner: Owner, password: str) -> None:
    # The status is 422 because the app treats 401 as an expired session.
    if not owner.check_password(password):
        raise InvalidFieldError("password", "That password isn’t right.")


def validate_password_strength(owner: Owner, password: str, *, field_name: str) -> None:
    try:
        validate_password(password, owner)
    except ValidationError as error:
        raise InvalidFieldError(field_name, error.messages[0]) from None
