"""Development settings: no secrets to supply, and a stand-in for each third party."""

from gumleaf.config.base_settings import *
from gumleaf.config.base_settings import BASE_DIR, INSTALLED_APPS, LOGGING, MIDDLEWARE, env

DEBUG = True
SECRET_KEY = "development-only"
MFA_ENCRYPTION_KEYS = ["ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE="]
ALLOWED_HOSTS = ["*"]
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000")
DATABASES = {"default": env.db("DATABASE_URL", default="postgres:///gumleaf")}
MEDIA_ROOT = BASE_DIR / "media"

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev.centre_system", "dev.demo"]
ROOT_URLCONF = "dev.urls"
LOGGING = {**LOGGING, "formatters": {"default": {"format": "%(message)s"}}}

# The browser preview is served from another origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "x-idle-seconds"]
CORS_EXPOSE_HEADERS = ["x-request-id", "x-server-time"]

CELERY_TASK_ALWAYS_EAGER = True
if redis_url := env.str("REDIS_URL", default=""):
    CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [redis_url]},
        }
    }
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

SMS_BACKEND = "dev.sms.FakeSmsSender"
EMAIL_BACKEND = "dev.mail.FakeEmailBackend"
DEFAULT_FROM_EMAIL = "Gumleaf <gumleaf@example.com>"
SUPPORT_EMAIL = "support@example.com"
# The dev entry point sets CENTRE_SYSTEM_URL to the stand-in on its own port.
CENTRE_SYSTEM_KEY = env.str("CENTRE_SYSTEM_KEY", default="development-only")
