from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


class Utf8JsonParser(JSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        """Ignore the request's `charset`, and treat excessive nesting as a parse error."""
        try:
            return super().parse(stream)
        except RecursionError:
            raise ParseError from None
