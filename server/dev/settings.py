from gumleaf.config.base_settings import *
from gumleaf.config.base_settings import env

DEBUG = True
SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["*"]
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000")
DATABASES = {"default": env.db("DATABASE_URL", default="postgres:///gumleaf")}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
