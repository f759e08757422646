from datetime import UTC, datetime

import factory

from sync.writer import open_writer


class SyncedRecordFactory(factory.django.DjangoModelFactory):
    """Saves through the writer, so that the record appears in a pull."""

    updated_at = datetime(2020, 1, 1, tzinfo=UTC)

    @classmethod
    def _create(cls, model_class, **fields):
        record = model_class(**fields)
        with open_writer(record.owner_id) as writer:
            writer.save_record(record)
        return record
