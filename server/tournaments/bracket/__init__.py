"""Bracket arithmetic and the match state machine: pure functions, without the ORM."""
