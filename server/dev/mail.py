from collections import deque
from dataclasses import dataclass

from django.core.mail import EmailMessage
from django.core.mail.backends import console


@dataclass(frozen=True, kw_only=True)
class SentMail:
    to: list[str]
    subject: str
    body: str


# Newest first.
sent_mail: deque[SentMail] = deque(maxlen=50)


class FakeEmailBackend(console.EmailBackend):
    def write_message(self, message: EmailMessage) -> None:
        sent_mail.appendleft(
            SentMail(to=message.to, subject=str(message.subject), body=str(message.body))
        )
        super().write_message(message)
