from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction

from owner_settings.logos import encode_logo, get_logo_path
from owner_settings.models import OwnerSettings
from owner_settings.selectors import get_settings
from sync.writer import open_writer

# The defaults lose to any edit, also one from a device whose clock is behind.
INITIAL_UPDATED_AT = datetime(1970, 1, 1, tzinfo=UTC)


def create_settings(owner_id: UUID, *, currency: str) -> None:
    with open_writer(owner_id) as writer:
        writer.save_record(OwnerSettings(currency=currency, updated_at=INITIAL_UPDATED_AT))


def update_settings(owner_id: UUID, fields: dict[str, Any]) -> OwnerSettings:
    """Apply `fields` if their `updated_at` is later than the stored one."""
    with open_writer(owner_id) as writer:
        settings = get_settings(owner_id)
        if fields["updated_at"] > settings.updated_at:
            settings.assign_fields(fields)
            writer.save_record(settings)
    return settings


def replace_logo(owner_id: UUID, file: UploadedFile) -> OwnerSettings:
    logo_id = uuid4()
    default_storage.save(get_logo_path(logo_id), ContentFile(encode_logo(file)))
    return _set_logo_id(owner_id, logo_id)


def delete_logo(owner_id: UUID) -> OwnerSettings:
    return _set_logo_id(owner_id, None)


def _set_logo_id(owner_id: UUID, logo_id: UUID | None) -> OwnerSettings:
    """Leave `updated_at` as it is, so that an earlier offline edit still applies."""
    with open_writer(owner_id) as writer:
        settings = get_settings(owner_id)
        if settings.logo_id == logo_id:
            return settings
        if settings.logo_id:
            previous_path = get_logo_path(settings.logo_id)
            transaction.on_commit(lambda: default_storage.delete(previous_path), robust=True)
        settings.logo_id = logo_id
        writer.save_record(settings)
    return settings
