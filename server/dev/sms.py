import datetime as dt
from collections import deque
from dataclasses import dataclass

from django.utils import timezone


@dataclass(frozen=True, kw_only=True)
class SentSms:
    to: str
    body: str
    code: str
    sent_at: dt.datetime


# Newest first.
sent_sms: deque[SentSms] = deque(maxlen=20)


class FakeSmsSender:
    def send_sms(self, *, to: str, body: str) -> None:
        code = body.split()[0]
        sent_sms.appendleft(SentSms(to=to, body=body, code=code, sent_at=timezone.now()))
        print(f"SMS to {to}: {body}", flush=True)
