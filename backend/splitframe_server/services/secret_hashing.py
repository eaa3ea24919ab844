"""Argon2 hashing of install secrets, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.hash import argon2

# Secrets are random, not chosen by people, so a moderate cost is sufficient.
_hasher = argon2.using(type="ID", memory_cost=19 * 1024, rounds=2, parallelism=1)
# A separate pool bounds Argon2's memory and keeps token requests from delaying file writes.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def hash_secret(secret: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_hasher.hash, secret))


async def verify_secret(secret: str, secret_hash: str) -> bool:
    return await asyncio.wrap_future(_executor.submit(_hasher.verify, secret, secret_hash))
