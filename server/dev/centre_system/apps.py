from django.apps import AppConfig


class FakeCentreSystemConfig(AppConfig):
    """A stand-in that implements the centre system's side of the HTTP gateway contract."""

    name = "dev.centre_system"
    label = "fake_centre_system"
