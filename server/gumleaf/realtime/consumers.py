import asyncio
from typing import TypedDict

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from gumleaf.centres.events import get_group_name
from gumleaf.realtime.recipients import Subscription, find_subscription, is_recipient

AUTHENTICATION_TIMEOUT_SECONDS = 10
ACCESS_DENIED_CLOSE_CODE = 4403
TIMEOUT_CLOSE_CODE = 4408


class ChangeEvent(TypedDict):
    event_id: str
    centre_id: str
    is_care_only: bool


class CentreChangeConsumer(AsyncJsonWebsocketConsumer):
    """Forwards the change events of the user's centres.

    The client's only message is its session token, as text. A token in the URL would reach logs.
    """

    subscription: Subscription | None = None

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(TIMEOUT_CLOSE_CODE)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: object
    ) -> None:
        is_first_message = self.timeout_task.cancel()
        if not is_first_message:
            return
        self.subscription = await database_sync_to_async(find_subscription)(text_data or "")
        if self.subscription is None:
            await self.close(ACCESS_DENIED_CLOSE_CODE)
            return
        # The base class discards self.groups on disconnect.
        self.groups = [get_group_name(centre_id) for centre_id in self.subscription.centre_ids]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.send_json({"type": "subscribed"})

    async def forward_change(self, event: ChangeEvent) -> None:
        if self.subscription is None:
            return
        if await is_recipient(self.subscription.session_id, event["event_id"], event["centre_id"]):
            await self.send_json(
                {
                    "type": "centreChanged",
                    "centreId": event["centre_id"],
                    "isCareOnly": event["is_care_only"],
                }
            )
        else:
            # On reconnecting, the client subscribes to whichever centres it still has.
            self.subscription = None
            await self.close(ACCESS_DENIED_CLOSE_CODE)
