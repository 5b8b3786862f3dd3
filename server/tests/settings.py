from dev.settings import *

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

# Fixed here so that a developer's environment variables cannot reach the tests.
ASSISTANT_MODEL_URL = ""
TRANSCRIPTION_URL = ""
CENTRE_SYSTEM_URL = ""
CENTRE_SYSTEM_GATEWAY = "gumleaf.centre_system.email_gateway.EmailGateway"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
