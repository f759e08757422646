from typing import Any

from drf_spectacular.openapi import AutoSchema

from core.serializers import ErrorSerializer


class ApiSchema(AutoSchema):
    """Adds the shared error responses to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            schema = self.resolve_serializer(ErrorSerializer, "response").ref
            content = {"application/json": {"schema": schema}}
            operation["responses"] |= {
                "4XX": {"description": "The request was rejected.", "content": content},
                "503": {"description": "A backing service is unreachable.", "content": content},
            }
        return operation


def require_record_properties(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark all properties of a stored record as required, also those that a PUT may omit."""
    for schema in result["components"]["schemas"].values():
        if "ownerId" in schema.get("properties", {}):
            schema["required"] = sorted(schema["properties"])
    return result
