from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.parsers import BaseParser, JSONParser

from core.errors import LimitExceededError
from core.parsers import Utf8JsonParser
from imports.parsing.limits import BYTES_PER_MEGABYTE

MAX_BODY_SIZE = 32 * BYTES_PER_MEGABYTE


class LargeJSONParser(BaseParser):
    """Accept `MAX_BODY_SIZE`; a `JSONParser` subclass is held to `DATA_UPLOAD_MAX_MEMORY_SIZE`."""

    media_type = JSONParser.media_type

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_BODY_SIZE + 1)
        if len(body) > MAX_BODY_SIZE:
            raise LimitExceededError("This import is too large. Split the file and try again.")
        return Utf8JsonParser().parse(BytesIO(body))
