"""Settings shared by production, development and tests. Secrets are not set here."""

from pathlib import Path
from typing import Any

import django_stubs_ext
import environ

# Makes generic classes such as ModelAdmin[Child] subscriptable at runtime.
django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "gumleaf.common",
    "gumleaf.centres",
    "gumleaf.accounts",
    "gumleaf.families",
    "gumleaf.help_guide",
    "gumleaf.centre_system",
    "gumleaf.realtime",
    "gumleaf.attendance",
    "gumleaf.staffing",
    "gumleaf.ratios",
    "gumleaf.care",
    "gumleaf.communications",
    "gumleaf.reports",
    "gumleaf.actions",
    "gumleaf.assistant",
    "gumleaf.sync",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django_filters",
    "drf_spectacular",
    "rest_framework",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "gumleaf.common.middleware.add_server_time_header",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "gumleaf.config.urls"
ASGI_APPLICATION = "gumleaf.config.asgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS: list[dict[str, Any]] = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 10},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
]

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
LANGUAGE_CODE = "en-au"
# Local times always come from Centre.timezone.
TIME_ZONE = "UTC"
STATIC_URL = "static/"

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["gumleaf.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["djangorestframework_camel_case.parser.CamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "gumleaf.common.openapi.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "gumleaf.common.exception_handler.handle_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "TIME_FORMAT": "%H:%M",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Gumleaf API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
    ],
}

# Optional endpoints that the operator hosts. An empty URL disables the feature.
ASSISTANT_MODEL_URL = env.str("ASSISTANT_MODEL_URL", default="")
ASSISTANT_MODEL_NAME = env.str("ASSISTANT_MODEL_NAME", default="default")
ASSISTANT_MODEL_KEY = env.str("ASSISTANT_MODEL_KEY", default="")
TRANSCRIPTION_URL = env.str("TRANSCRIPTION_URL", default="")
TRANSCRIPTION_MODEL_NAME = env.str("TRANSCRIPTION_MODEL_NAME", default="default")
TRANSCRIPTION_KEY = env.str("TRANSCRIPTION_KEY", default="")
