"""Conversations of the "player" and "recruiter" accounts."""

import json
from datetime import timedelta
from pathlib import Path
from typing import Any

from accounts.models import User
from demo.world import World
from messaging.models import Block, Conversation

CONVERSATIONS_PATH = Path(__file__).with_name("conversations.json")
REPLY_INTERVAL = timedelta(minutes=7)


def create_conversation(world: World, player: User, recruiter: User, row: dict[str, Any]) -> None:
    lines = row["messages"]
    conversation = Conversation.objects.create(
        id=world.generate_id(),
        player=player,
        recruiter=recruiter,
        last_sequence=len(lines),
        last_message_at=world.now - timedelta(hours=row["hours_ago"]),
    )
    for sequence, (side, body) in enumerate(lines, start=1):
        sender = player if side == "player" else recruiter
        later_count = len(lines) - sequence
        sent_at = conversation.last_message_at - later_count * REPLY_INTERVAL
        conversation.messages.create(
            id=world.generate_id(),
            client_id=world.generate_id(),
            sender=sender,
            recipient=conversation.get_other_member(sender),
            sequence=sequence,
            body=body,
            sent_at=sent_at,
            read_at=None if later_count < row.get("unread_count", 0) else sent_at,
            is_email_pending=False,
        )


def load_messages(world: World) -> None:
    """A row names its recruiter, and its player by index in world.players, where 0 is "player"."""
    recruiters = {recruiter.display_name: recruiter.user for recruiter in world.recruiters}
    for row in json.loads(CONVERSATIONS_PATH.read_text(encoding="utf-8")):
        player, recruiter = world.players[row["player_index"]].user, recruiters[row["recruiter"]]
        create_conversation(world, player, recruiter, row)
        if row.get("is_blocked"):
            Block.objects.create(blocker=player, blocked=recruiter, created_at=world.now)
