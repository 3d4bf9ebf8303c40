from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer


def validate_data(
    serializer_class: type[BaseSerializer[Any]], data: Any, **serializer_options: Any
) -> dict[str, Any]:
    serializer = serializer_class(data=data, **serializer_options)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def validate_query(serializer_class: type[BaseSerializer[Any]], request: Request) -> dict[str, Any]:
    """Validate the query string. An empty parameter is absent, and a repeated one is a list."""
    # Given a QueryDict, DRF would read an absent boolean as False, like an unchecked checkbox.
    parameters = {
        name: values if len(values) > 1 else values[0]
        for name, values in request.query_params.lists()
        if values != [""]
    }
    return validate_data(serializer_class, parameters)
