from typing import ClassVar, Self
from uuid import uuid4

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone


class Owner(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    # Stored in the form that `NormalizedEmailField` returns, so uniqueness ignores case.
    email = models.EmailField(unique=True)
    created_at = models.DateTimeField(auto_now_add=True)
    # The greatest `synced_at` of the owner's records.
    sync_cursor = models.DateTimeField(default=timezone.now)
    # Changes after a restore from backup, which invalidates the cursors that devices hold.
    sync_epoch = models.UUIDField(default=uuid4)
    # The last count of undeleted reservations plus one for each record of any model saved since.
    reservation_count_upper_bound = models.PositiveBigIntegerField(default=0, db_default=0)

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"


class DeviceSession(models.Model):
    """One sign-in. Its access and refresh tokens are valid only while this row exists."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    owner = models.ForeignKey(Owner, on_delete=models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return str(self.id)


class PasswordResetCode(models.Model):
    owner = models.OneToOneField(Owner, primary_key=True, on_delete=models.CASCADE)
    code_digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return str(self.owner_id)


class DeletedOwner(models.Model):
    """The id of a deleted account, kept so that its other devices clear their local data."""

    id = models.UUIDField(primary_key=True)
    deleted_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return str(self.id)
