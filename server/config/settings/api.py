REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["turnout.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["turnout.core.parsers.SnakeCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["turnout.core.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["rest_framework.throttling.UserRateThrottle"],
    "DEFAULT_THROTTLE_RATES": {"user": "200/second"},
    "EXCEPTION_HANDLER": "turnout.core.exception_handler.handle_exception",
    # For the fallback of `core/renderers.py`.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}

SPECTACULAR_SETTINGS = {
    "TITLE": "Turnout API",
    "VERSION": "1.1.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Without the default enum hook, each enum stays inline and needs no globally unique name.
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "turnout.core.schema.add_error_responses",
    ],
}
