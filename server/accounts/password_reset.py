"""Password reset with a mailed, single-use code."""

import secrets
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import Owner, PasswordResetCode
from accounts.selectors import lock_owner
from accounts.services import replace_password, validate_password_strength
from core.errors import InvalidFieldError

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


def send_reset_code(email: str) -> None:
    """Mail a new code, which replaces any earlier one. Do nothing for an unknown `email`."""
    owner = Owner.objects.filter(email=email).first()
    if owner is None:
        return
    code = f"{secrets.randbelow(1_000_000):06}"
    PasswordResetCode.objects.update_or_create(
        owner=owner,
        defaults={
            "code_digest": _calculate_digest(code),
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            "attempt_count": 0,
        },
    )
    body = render_to_string(
        "accounts/password_reset_email.txt",
        {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
    )
    send_mail("Reset your Stayline password", body, from_email=None, recipient_list=[owner.email])


def reset_password(*, email: str, code: str, new_password: str) -> Owner:
    # Checked first, so that a weak password consumes no attempt and reveals no account.
    validate_password_strength(Owner(email=email), new_password, field_name="new_password")
    owner = Owner.objects.filter(email=email).first()
    if owner is not None:
        with transaction.atomic():
            lock_owner(owner.id)
            if _attempt_code(owner, code):
                replace_password(owner.id, new_password)
                return owner
    # Raised outside the transaction, so that the failed attempt stays counted.
    raise InvalidFieldError("code", "That code is wrong or has expired.")


def _attempt_code(owner: Owner, code: str) -> bool:
    """Count one attempt and return whether `code` is the owner's valid code."""
    reset_code = PasswordResetCode.objects.filter(
        owner=owner, expires_at__gt=timezone.now(), attempt_count__lt=MAX_ATTEMPT_COUNT
    ).first()
    if reset_code is None:
        return False
    reset_code.attempt_count += 1
    reset_code.save(update_fields=["attempt_count"])
    return constant_time_compare(reset_code.code_digest, _calculate_digest(code))


def _calculate_digest(code: str) -> str:
    return salted_hmac("password-reset-code", code, algorithm="sha256").hexdigest()
