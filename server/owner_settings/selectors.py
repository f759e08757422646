from base64 import b64encode
from dataclasses import dataclass
from uuid import UUID

from django.core.files.storage import default_storage

from core.errors import NotFoundError
from owner_settings.logos import get_logo_path
from owner_settings.models import OwnerSettings


@dataclass(frozen=True)
class Logo:
    logo_id: UUID
    data_uri: str


def get_settings(owner_id: UUID) -> OwnerSettings:
    return OwnerSettings.objects.get(owner_id=owner_id)


def get_logo(owner_id: UUID) -> Logo:
    logo_id = get_settings(owner_id).logo_id
    # A restored database can name a file that has been replaced since the backup.
    if logo_id is None or not default_storage.exists(get_logo_path(logo_id)):
        raise NotFoundError("You haven’t added a logo yet.")
    with default_storage.open(get_logo_path(logo_id)) as file:
        return Logo(logo_id, f"data:image/png;base64,{b64encode(file.read()).decode()}")
