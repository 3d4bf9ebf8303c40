"""Counts the Redis connections that the channel layer opens in this process.

The layer replaces a lost connection and resubscribes without reporting it. Events published
meanwhile are lost, and a changed count is the only sign of that.
"""

from redis.asyncio.connection import AbstractConnection

connection_count = 0


async def count_connection(connection: AbstractConnection) -> None:
    """As redis-py's redis_connect_func, this replaces the call to on_connect."""
    global connection_count
    await connection.on_connect()
    connection_count += 1


def get_connection_count() -> int:
    return connection_count
