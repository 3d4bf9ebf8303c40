"""A packed set of UUIDs: 8 bytes a member, searched without unpacking."""

from bisect import bisect_left
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Self
from uuid import UUID

KEY_SIZE = 8


def build_key(member: UUID) -> bytes:
    """Fold member to 64 bits. Among 250,000 members, 1 lookup in 10^13 is a false positive."""
    high_bits, low_bits = divmod(member.int, 1 << 64)
    return (high_bits ^ low_bits).to_bytes(KEY_SIZE)


@dataclass(frozen=True)
class IdSet:
    # The members' keys, sorted and concatenated.
    packed_keys: bytes

    @classmethod
    def from_members(cls, members: Iterable[UUID]) -> Self:
        return cls(b"".join(sorted(map(build_key, members))))

    def get_key(self, index: int) -> bytes:
        return self.packed_keys[index * KEY_SIZE : (index + 1) * KEY_SIZE]

    def __contains__(self, member: UUID) -> bool:
        key = build_key(member)
        index = bisect_left(range(len(self.packed_keys) // KEY_SIZE), key, key=self.get_key)
        return self.get_key(index) == key
