"""Fixed-window counters in PostgreSQL, shared by all replicas."""

import hmac
import ipaddress
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from splitframe_server.context import AppContext
from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.models import RateLimitCounter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class CounterState:
    hit_count: int
    remaining_time: timedelta


async def increment_counter(session: AsyncSession, key: str, window: timedelta) -> CounterState:
    """Count one hit. The first hit after a window expires starts the next window."""
    is_expired = RateLimitCounter.expires_at <= func.now()
    window_end = func.now() + window
    statement = (
        insert(RateLimitCounter)
        .values(key=key, hit_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "hit_count": case((is_expired, 1), else_=RateLimitCounter.hit_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at, func.now())
    )
    hit_count, expires_at, now = (await session.execute(statement)).one()
    return CounterState(hit_count, expires_at - now)


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= func.now()))


def get_client_network(client_address: str) -> str:
    """Return the unit that is limited: an IPv4 address, or the /64 of an IPv6 address."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


async def enforce_hourly_limit(
    context: AppContext, operation: str, client_address: str, limit: int
) -> None:
    # The keyed hash keeps client addresses out of the database.
    key = hmac.digest(
        context.settings.signing_key.get_secret_value().encode(),
        f"{operation}:{get_client_network(client_address)}".encode(),
        "sha256",
    ).hex()
    async with context.session_factory.begin() as session:
        counter = await increment_counter(session, key, timedelta(hours=1))
    if counter.hit_count > limit:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The client address exceeded {limit} {operation} requests per hour",
            retry_after_seconds=math.ceil(counter.remaining_time.total_seconds()),
        )
