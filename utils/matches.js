import { isToday } from 'date-fns/isToday';

import { formatDateTime, formatTime } from './dates';
import { LIVE_BADGE } from './tournaments';

export const SIDES = ['a', 'b'];

export const OUTCOME_LABELS = {
  played: 'Final score',
  forfeit: 'Forfeit',
  double_forfeit: 'Both forfeited',
  bye: 'Bye',
  walkover: 'Walkover',
  no_contest: 'No contest',
};

export const isPlayable = (match) => match.state === 'ready' || match.state === 'live';

export const hasBothPlayers = (match) => match.player_a !== null && match.player_b !== null;

/** "a" or "b", or undefined when `playerId` is not in the match. */
export function getPlayerSide(match, playerId) {
  return SIDES.find((side) => match[`player_${side}`] === playerId);
}

export function getGamerTag(match, playerId) {
  return playerId === match.player_a ? match.gamer_tag_a : match.gamer_tag_b;
}

/** One side of `match`. `name` is the gamer tag, or else says why the side is empty. */
export function getContestant(match, side) {
  const id = match[`player_${side}`];
  const isFinished = match.outcome !== null;
  const isWinner = id !== null && id === match.winner;
  const noOpponentName = match.outcome === 'bye' ? 'Bye' : 'No opponent';

  return {
    id,
    name: match[`gamer_tag_${side}`] ?? (isFinished ? noOpponentName : 'To be decided'),
    seed: match[`seed_${side}`],
    score: match[`score_${side}`],
    isUndecided: id === null && !isFinished,
    // A disputed result names no winner until it is resolved.
    isWinner: isWinner && match.state === 'done',
    isEliminated: id !== null && !isWinner && match.state === 'done',
  };
}

/** Badge props for the match's state. Only a state that needs attention has a `tone`. */
export function getMatchStatus(match) {
  if (match.state === 'disputed') return { label: 'Disputed', tone: 'warning', icon: 'alert' };
  if (match.state === 'done') return { label: OUTCOME_LABELS[match.outcome] };
  if (match.is_on_hold) return { label: 'On hold', tone: 'neutral', icon: 'pause' };
  if (match.state === 'live') return LIVE_BADGE;
  if (match.state === 'pending') return { label: 'Waiting' };
  if (!match.scheduled_at) return { label: 'Ready' };
  const formatStart = isToday(match.scheduled_at) ? formatTime : formatDateTime;
  return { label: formatStart(match.scheduled_at) };
}

/** "voltage won 2–1", for any object with `score_a` and `score_b`. */
export function describeScore(match, { score_a, score_b }) {
  const winnerTag = score_a > score_b ? match.gamer_tag_a : match.gamer_tag_b;
  return `${winnerTag} won ${Math.max(score_a, score_b)}–${Math.min(score_a, score_b)}`;
}

/** "voltage won 2–1", "voltage won by forfeit" or "Both forfeited", for a finished match. */
export function describeResult(match) {
  if (match.outcome === 'played') return describeScore(match, match);
  const outcomeLabel = OUTCOME_LABELS[match.outcome];
  if (!match.winner) return outcomeLabel;
  const winnerTag = getGamerTag(match, match.winner);
  if (match.outcome === 'bye') return `${winnerTag} advances with a bye`;
  return `${winnerTag} won by ${outcomeLabel.toLowerCase()}`;
}

export const describePosition = (match) => `Match ${match.number} · ${match.round_name}`;
