"""Additions to the generated OpenAPI file."""

from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers


class RefusalSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named "fields" would shadow Serializer.fields.
        field_messages = serializers.DictField(child=serializers.CharField())
        return {**super().get_fields(), "fields": field_messages}


class RefusalAutoSchema(AutoSchema):
    """Documents the refusal body as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            refusal = self.resolve_serializer(RefusalSerializer, "response")
            operation["responses"]["default"] = {
                "description": "Refusal",
                "content": {"application/json": {"schema": refusal.ref}},
            }
        return operation
