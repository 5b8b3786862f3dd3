"""Decides which sessions may receive a centre's events."""

import asyncio
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from channels.db import database_sync_to_async

from gumleaf.accounts.models import Session
from gumleaf.accounts.scoping import get_active_memberships
from gumleaf.accounts.sessions import filter_active_sessions, find_active_session


@dataclass(frozen=True, kw_only=True)
class Subscription:
    session_id: UUID
    centre_ids: list[UUID]


def find_subscription(token: str) -> Subscription | None:
    session = find_active_session(token)
    if session is None:
        return None
    centre_ids = get_active_memberships(session.user).values_list("centre_id", flat=True)
    return Subscription(session_id=session.id, centre_ids=list(centre_ids))


async def is_recipient(session_id: UUID, event_id: str, centre_id: str) -> bool:
    """Check the session and its membership as they are at the time of the event."""
    # shield: a socket that closes must not cancel the query that other sockets await.
    return session_id in await asyncio.shield(_start_recipient_query(event_id, centre_id))


@lru_cache(maxsize=256)
def _start_recipient_query(event_id: str, centre_id: str) -> asyncio.Future[set[UUID]]:
    """event_id is the cache key, so all sockets of this process share one query for each event."""
    return asyncio.ensure_future(database_sync_to_async(_get_member_session_ids)(centre_id))


def _get_member_session_ids(centre_id: str) -> set[UUID]:
    sessions = Session.objects.filter(
        user__memberships__centre_id=centre_id, user__memberships__is_active=True
    )
    return {session.id for session in filter_active_sessions(sessions)}
