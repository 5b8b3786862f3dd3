"""Production settings, read from the environment. docs/deployment.md lists the variables."""

from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

from gumleaf.config.base_settings import *
from gumleaf.config.base_settings import (
    BASE_DIR,
    CENTRE_SYSTEM_URL,
    MIDDLEWARE,
    REST_FRAMEWORK,
    TWILIO_ACCOUNT_SID,
    env,
)

MIN_SECRET_KEY_LENGTH = 50
REDIS_TIMEOUT_SECONDS = 0.5


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value


SECRET_KEY = get_required_variable("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")

MFA_ENCRYPTION_KEYS = get_required_variable("MFA_ENCRYPTION_KEYS").split(",")
try:
    for encryption_key in MFA_ENCRYPTION_KEYS:
        Fernet(encryption_key)
except ValueError as error:
    raise ImproperlyConfigured(
        "MFA_ENCRYPTION_KEYS must be comma-separated Fernet keys."
    ) from error

PUBLIC_URL = get_required_variable("PUBLIC_URL").rstrip("/")
if not PUBLIC_URL.startswith("https://"):
    raise ImproperlyConfigured(f"PUBLIC_URL must start with https://, got {PUBLIC_URL!r}.")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]

# A reverse proxy terminates TLS and sets X-Forwarded-Proto and X-Forwarded-For.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": env.int("PROXY_COUNT", default=1)}
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

DATABASES = {"default": env.db_url_config(get_required_variable("DATABASE_URL"))}
# Under ASGI each request has its own thread, so without a pool each would open a connection.
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
}
# The default cost assumes spinning disks, and makes one centre's joins scan every centre's rows.
DATABASES["default"]["OPTIONS"].setdefault("options", "-c random_page_cost=1.1")
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True

REDIS_URL = get_required_variable("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
# Without these, a request that queues a task waits on an unresponsive Redis indefinitely.
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 5, "socket_timeout": 5}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}
CACHES = {
    "default": {
        "BACKEND": "gumleaf.config.cache.FailOpenRedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {
            "pool_class": "gumleaf.config.cache.SharedConnectionPool",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    }
}

vars().update(env.email_url_config(get_required_variable("EMAIL_URL")))
DEFAULT_FROM_EMAIL = get_required_variable("DEFAULT_FROM_EMAIL")

if TWILIO_ACCOUNT_SID:
    TWILIO_AUTH_TOKEN = get_required_variable("TWILIO_AUTH_TOKEN")
    TWILIO_FROM_NUMBER = get_required_variable("TWILIO_FROM_NUMBER")

if CENTRE_SYSTEM_URL:
    CENTRE_SYSTEM_KEY = get_required_variable("CENTRE_SYSTEM_KEY")
else:
    SUPPORT_EMAIL = get_required_variable("SUPPORT_EMAIL")

STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "staticfiles"))
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
AWS_STORAGE_BUCKET_NAME = env.str("MEDIA_BUCKET", default="")
AWS_S3_ENDPOINT_URL = env.str("MEDIA_ENDPOINT_URL", default=None)
STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage"
        if AWS_STORAGE_BUCKET_NAME
        else "django.core.files.storage.FileSystemStorage"
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
MIDDLEWARE = MIDDLEWARE.copy()
MIDDLEWARE.insert(
    MIDDLEWARE.index("django.middleware.security.SecurityMiddleware") + 1,
    "whitenoise.middleware.WhiteNoiseMiddleware",
)
