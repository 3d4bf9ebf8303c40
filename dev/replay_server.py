"""A stand-in for the socket server that replays the frames of replay_events.json to each client.

It accepts any token, acknowledges every message and stores nothing. The file is read for each
connection, so an edit shows after the app reloads.
"""

import argparse
import asyncio
import itertools
import json
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from typing import Any
from uuid import uuid4

from websockets.asyncio.server import ServerConnection, serve
from websockets.exceptions import ConnectionClosed

EVENTS_PATH = Path(__file__).with_name("replay_events.json")

sequence_counter = itertools.count(1)


def build_ack(frame: dict[str, Any]) -> dict[str, Any]:
    message = {
        **{key: frame[key] for key in ("client_id", "conversation_id", "body")},
        "id": str(uuid4()),
        "sender_id": str(uuid4()),
        "sequence": next(sequence_counter),
        "sent_at": datetime.now(UTC).isoformat(),
        "read_at": None,
    }
    return {"type": "message.ack", "client_id": frame["client_id"], "message": message}


def build_reply(frame: dict[str, Any]) -> dict[str, Any] | None:
    match frame["type"]:
        case "ping":
            return {"type": "pong", "should_refetch": False}
        case "subscribe":
            return {"type": "subscribed", "tournament_id": frame["tournament_id"]}
        case "message.send":
            return build_ack(frame)
    return None


async def replay_events(socket: ServerConnection, interval_seconds: float) -> None:
    for event in json.loads(EVENTS_PATH.read_text(encoding="utf-8")):
        await asyncio.sleep(interval_seconds)
        await socket.send(json.dumps(event))


async def answer_frames(socket: ServerConnection) -> None:
    async for text in socket:
        if reply := build_reply(json.loads(text)):
            await socket.send(json.dumps(reply))


async def run_server(host: str, port: int, interval_seconds: float) -> None:
    async def handle_connection(socket: ServerConnection) -> None:
        with suppress(ConnectionClosed):
            await socket.recv()
            await socket.send(json.dumps({"type": "ready"}))
            await asyncio.gather(replay_events(socket, interval_seconds), answer_frames(socket))

    async with serve(handle_connection, host, port) as server:
        await server.serve_forever()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--interval", type=float, default=3, help="seconds between events")
    options = parser.parse_args()
    asyncio.run(run_server(options.host, options.port, options.interval))


if __name__ == "__main__":
    main()
