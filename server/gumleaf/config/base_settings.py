"""Settings shared by production, development and tests. Secrets are not set here."""

from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab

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
    "gumleaf.accounts.apps.GumleafAdminConfig",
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
    "gumleaf.config.health.answer_health_checks",
    "gumleaf.config.request_logging.log_requests",
    "django.middleware.security.SecurityMiddleware",
    "gumleaf.common.middleware.add_server_time_header",
    "gumleaf.common.middleware.disable_caching",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    # With a sync-only middleware last, ASGI runs the whole chain without switching threads.
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "gumleaf.config.urls"
ASGI_APPLICATION = "gumleaf.config.asgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "DIRS": [BASE_DIR / "gumleaf" / "config" / "templates"],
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

# The admin site has the same idle expiry as the app.
SESSION_COOKIE_AGE = 12 * 60 * 60
SESSION_SAVE_EVERY_REQUEST = True

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
LANGUAGE_CODE = "en-au"
# Local times always come from Centre.timezone.
TIME_ZONE = "UTC"
STATIC_URL = "static/"
STATICFILES_DIRS = [BASE_DIR / "gumleaf" / "config" / "static"]

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["gumleaf.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["gumleaf.common.parsers.DepthLimitedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["gumleaf.common.renderers.CamelCaseJsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "gumleaf.common.openapi.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "gumleaf.common.exception_handler.handle_exception",
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    # An error may quote input, and a lone surrogate can be escaped but not encoded as UTF-8.
    "UNICODE_JSON": False,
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

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": "gumleaf.config.request_logging.JsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    # Libraries stay at WARNING: at INFO, httpx and Twilio log URLs and phone numbers.
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        "gumleaf": {"level": env.str("LOG_LEVEL", default="INFO")},
    },
}

CELERY_TIMEZONE = "Australia/Brisbane"
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "deliver-outbox": {
        "task": "gumleaf.centre_system.tasks.deliver_outbox",
        "schedule": 15,
        "options": {"expires": 15},
    },
    "send-pending-invitations": {
        "task": "gumleaf.accounts.tasks.send_pending_invitations",
        "schedule": crontab(minute="*/10"),
    },
    "purge-unconfirmed-screenshots": {
        "task": "gumleaf.communications.tasks.purge_unconfirmed_screenshots",
        "schedule": crontab(minute=10),
    },
    "purge-unapplied-imports": {
        "task": "gumleaf.sync.tasks.purge_unapplied_imports",
        "schedule": crontab(minute=20),
    },
    "update-usual-times": {
        "task": "gumleaf.attendance.tasks.update_usual_times",
        "schedule": crontab(hour=3, minute=0),
    },
    "purge-chat-history": {
        "task": "gumleaf.assistant.tasks.purge_chat_history",
        "schedule": crontab(hour=3, minute=15),
    },
    "purge-credentials": {
        "task": "gumleaf.accounts.tasks.purge_credentials",
        "schedule": crontab(hour=3, minute=30),
    },
    "purge-delivered-entries": {
        "task": "gumleaf.centre_system.tasks.purge_delivered_entries",
        "schedule": crontab(hour=3, minute=45),
    },
}

SMS_BACKEND = "gumleaf.accounts.sms.TwilioSmsSender"
TWILIO_ACCOUNT_SID = env.str("TWILIO_ACCOUNT_SID", default="")
TWILIO_AUTH_TOKEN = env.str("TWILIO_AUTH_TOKEN", default="")
TWILIO_FROM_NUMBER = env.str("TWILIO_FROM_NUMBER", default="")

CENTRE_SYSTEM_URL = env.str("CENTRE_SYSTEM_URL", default="")
CENTRE_SYSTEM_GATEWAY = (
    "gumleaf.centre_system.http_gateway.HttpGateway"
    if CENTRE_SYSTEM_URL
    else "gumleaf.centre_system.email_gateway.EmailGateway"
)
CENTRE_SYSTEM_KEY = env.str("CENTRE_SYSTEM_KEY", default="")
CENTRE_SYSTEM_TIMEOUT_SECONDS = 5.0
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL", default="")
EMAIL_TIMEOUT = 5

# Optional endpoints that the operator hosts. An empty URL disables the feature.
ASSISTANT_MODEL_URL = env.str("ASSISTANT_MODEL_URL", default="")
ASSISTANT_MODEL_NAME = env.str("ASSISTANT_MODEL_NAME", default="default")
ASSISTANT_MODEL_KEY = env.str("ASSISTANT_MODEL_KEY", default="")
TRANSCRIPTION_URL = env.str("TRANSCRIPTION_URL", default="")
TRANSCRIPTION_MODEL_NAME = env.str("TRANSCRIPTION_MODEL_NAME", default="default")
TRANSCRIPTION_KEY = env.str("TRANSCRIPTION_KEY", default="")
