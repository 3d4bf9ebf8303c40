import { getContestant, getMatchStatus, getPlayerSide, SIDES } from './matches';

const PLURAL_ROUND_NAMES = { Quarterfinal: 'Quarterfinals', Semifinal: 'Semifinals' };

/**
 * Groups `matches`, ordered by round and slot, into `{ number, name, rows }`. A row holds the two
 * `entries` that feed its `nextEntry`, or the final alone. An entry is `{ match, firstFeederNumber }`,
 * the latter being the number of the match that supplies side a.
 */
export function buildRounds(matches) {
  const entriesByRound = [];
  for (const match of matches) {
    const firstFeederNumber = entriesByRound[match.round - 2]?.[match.slot * 2].match.number;
    (entriesByRound[match.round - 1] ??= []).push({ match, firstFeederNumber });
  }

  return entriesByRound.map((entries, index) => {
    const { round, round_name: name } = entries[0].match;
    const nextEntries = entriesByRound[index + 1] ?? [null];
    return {
      number: round,
      name: PLURAL_ROUND_NAMES[name] ?? name,
      rows: nextEntries.map((nextEntry, rowIndex) => ({
        entries: entries.slice(rowIndex * 2, rowIndex * 2 + 2),
        nextEntry,
      })),
    };
  });
}

/** The furthest match that `playerId` has reached, if they are in the bracket. */
export function findLatestMatch(matches, playerId) {
  return matches.findLast((match) => getPlayerSide(match, playerId));
}

/** The match to open the bracket at: the viewer's, else the first unfinished one, else the final. */
export function findInitialMatch(matches, viewerId) {
  return (
    findLatestMatch(matches, viewerId) ??
    matches.find((match) => match.state !== 'done') ??
    matches.at(-1)
  );
}

/** How far down the bracket `match` is, from 0 to 1. The fraction is comparable across rounds. */
export function getVerticalPosition(match, roundCount) {
  return match.slot / 2 ** (roundCount - match.round);
}

/** Whether `playerId` has won `match` or still can. */
export function isOnPlayerPath(match, playerId) {
  if (!getPlayerSide(match, playerId)) return false;
  return match.outcome === null || match.winner === playerId;
}

/** What a bracket card shows, and the `label` that screen readers announce for it. */
export function describeBracketMatch(match, { viewerId, firstFeederNumber }) {
  const status = getMatchStatus(match);
  const contestants = SIDES.map((side, sideIndex) => {
    const contestant = getContestant(match, side);
    if (contestant.id === viewerId) return { ...contestant, isViewer: true };
    if (!contestant.isUndecided) return contestant;
    return { ...contestant, name: `Winner of ${firstFeederNumber + sideIndex}` };
  });

  const parts = contestants.map(({ name, isViewer, score }) =>
    [name, isViewer ? '(you)' : null, score].filter((part) => part !== null).join(' '),
  );
  const winner = contestants.find(({ isWinner }) => isWinner);
  if (winner) parts.push(`${winner.name} advances`);

  return {
    status,
    contestants,
    label: `Match ${match.number}, ${status.label}: ${parts.join(', ')}`,
  };
}
