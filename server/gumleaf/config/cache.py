import logging
from functools import cache
from typing import Any

from django.core.cache.backends.redis import RedisCache
from redis import ConnectionPool, RedisError

logger = logging.getLogger(__name__)


class SharedConnectionPool:
    """A pool_class with one pool for each URL. Under ASGI each request has a new cache client."""

    from_url = staticmethod(cache(ConnectionPool.from_url))


class FailOpenRedisCache(RedisCache):
    """Treats a Redis outage as a cache miss, so that rate-limited views keep working."""

    def get(self, key: Any, default: Any = None, version: int | None = None) -> Any:
        try:
            return super().get(key, default, version)
        except RedisError as error:
            logger.warning("Cache read failed with %s.", type(error).__name__)
            return default

    def set(self, *args: Any, **kwargs: Any) -> None:
        try:
            super().set(*args, **kwargs)
        except RedisError as error:
            logger.warning("Cache write failed with %s.", type(error).__name__)
