"""Builds the SQL statement that returns a pull page as JSON, from the entities' serializers.

This is the one read that bypasses the ORM. A single statement is a consistent snapshot without
the owner lock, and it creates no Python object per record.
"""

from functools import cache
from typing import Any

from rest_framework import serializers

from accounts.models import Owner
from owner_settings.serializers import SettingsSerializer
from sync.models import SyncedRecord
from sync.pull_serializers import LIST_SERIALIZERS
from sync.serializers import RecordSerializer

IS_CHANGED = "owner_id = %(owner_id)s AND synced_at > %(since)s"


@cache
def build_pull_query() -> str:
    """The statement takes `owner_id`, `since`, `page_size` and `server_time` as parameters."""
    serializer_classes: list[type[RecordSerializer]] = [
        *LIST_SERIALIZERS.values(),
        SettingsSerializer,
    ]
    changes = " UNION ALL ".join(map(_build_changes_query, serializer_classes))
    lists = ", ".join(
        f'ARRAY({_build_records_query(serializer)}) AS "{key}"'
        for key, serializer in LIST_SERIALIZERS.items()
    )
    return f"""
        WITH last_change_of_full_page AS (
            {changes} ORDER BY synced_at OFFSET %(page_size)s - 1 LIMIT 1
        ), page AS MATERIALIZED (
            SELECT coalesce(synced_at, sync_cursor) AS end_cursor, sync_cursor, sync_epoch
            FROM {Owner._meta.db_table} LEFT JOIN last_change_of_full_page ON true
            WHERE id = %(owner_id)s
        ), body AS (
            SELECT
                {lists},
                ({_build_records_query(SettingsSerializer)}) AS "settings",
                {_build_timestamp_expression("end_cursor")} AS "cursor",
                end_cursor < sync_cursor AS "hasMore",
                %(server_time)s AS "serverTime",
                sync_epoch AS "syncEpoch"
            FROM page
        )
        SELECT row_to_json(body)::text FROM body
    """


def _build_changes_query(serializer_class: type[RecordSerializer]) -> str:
    table = _get_table_name(serializer_class)
    return f"(SELECT synced_at FROM {table} WHERE {IS_CHANGED} ORDER BY 1 LIMIT %(page_size)s)"


def _build_records_query(serializer_class: type[RecordSerializer]) -> str:
    columns = ", ".join(
        f'{_build_field_expression(field)} AS "{key}"'
        for key, field in serializer_class().fields.items()
        if not field.write_only
    )
    return f"""
        SELECT record FROM (
            SELECT {columns} FROM {_get_table_name(serializer_class)}
            WHERE {IS_CHANGED} AND synced_at <= page.end_cursor
            ORDER BY synced_at
        ) AS record
    """


def _get_table_name(serializer_class: type[RecordSerializer]) -> str:
    model: type[SyncedRecord] = serializer_class.Meta.model
    return model._meta.db_table


def _build_field_expression(field: serializers.Field[Any, Any, Any, Any]) -> str:
    """Return SQL whose JSON form equals the result of `field.to_representation`."""
    column = f'"{field.source}"'
    match field:
        case serializers.DateTimeField():
            return _build_timestamp_expression(column)
        case serializers.DecimalField():
            return f"{column}::text"
    return column


def _build_timestamp_expression(column: str) -> str:
    """Match `core.serializers.format_timestamp`. Django sets the session time zone to UTC."""
    return f"""replace(to_char({column}, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), '000Z', 'Z')"""
