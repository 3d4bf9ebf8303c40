// Builds the rows of the comparison table from the `players` of GET /pipeline/comparison.
// A row is `{ label, cells }`, and a cell `{ text, detail, isBest }`.
import { formatNumber } from './numbers';
import { formatGpa, formatNationalRank, getGpaStatus } from './players';
import { listStats } from './profileForm';

const MISSING_CELL = { text: '–' };

/** Marks the cells with the highest `score`, unless every cell has it. */
function buildRow(label, cells) {
  const highestScore = Math.max(...cells.map((cell) => cell.score ?? -Infinity));
  const isTie = cells.every((cell) => cell.score === highestScore);
  return {
    label,
    cells: cells.map(({ score, ...cell }) => ({
      ...cell,
      isBest: !isTie && score === highestScore,
    })),
  };
}

function buildRankCell({ national_rank: rank }) {
  return { text: formatNationalRank(rank), score: rank ? -rank : undefined };
}

function buildGpaCell(profile) {
  if (profile.gpa === null) return MISSING_CELL;
  return { text: formatGpa(profile.gpa), detail: getGpaStatus(profile), score: profile.gpa };
}

function buildRecordCell({ win_count: winCount, loss_count: lossCount }) {
  if (winCount + lossCount === 0) return { text: '0–0', detail: 'no matches' };
  const winRate = winCount / (winCount + lossCount);
  const detail = `${Math.round(winRate * 100)}% won`;
  return { text: `${winCount}–${lossCount}`, detail, score: winRate };
}

export function buildOverviewRows(players) {
  const profiles = players.map((player) => player.profile);
  const scoreCells = profiles.map(({ varsity_score: score }) => ({
    text: formatNumber(score),
    score,
  }));
  const classCells = profiles.map(({ grad_year: year, state }) => ({ text: `${year} · ${state}` }));
  return [
    buildRow('Varsity Score', scoreCells),
    buildRow('National rank', profiles.map(buildRankCell)),
    buildRow('Match record', players.map(buildRecordCell)),
    buildRow('GPA', profiles.map(buildGpaCell)),
    buildRow('Class', classCells),
  ];
}

function buildTierCell(entry) {
  if (!entry) return MISSING_CELL;
  return { text: entry.rank_label || entry.tier_name, detail: entry.role, score: entry.rank_tier };
}

/** Stats have no best cell, because for some of them lower is better. */
function buildGameRows(entries, suggestedStats) {
  const allStats = Object.assign({}, ...entries.map((entry) => entry?.stats));
  const statRows = listStats(allStats, suggestedStats).map(([name]) =>
    buildRow(
      name,
      entries.map((entry) =>
        entry && Object.hasOwn(entry.stats, name)
          ? { text: formatNumber(entry.stats[name]) }
          : MISSING_CELL,
      ),
    ),
  );
  return [buildRow('Rank', entries.map(buildTierCell)), ...statRows];
}

/** One `{ gameName, rows }` for each game that any of `players` plays, the most shared first. */
export function buildGameTables(players, games = []) {
  const allEntries = players.flatMap((player) => player.profile.game_entries);
  const gameNames = new Map(allEntries.map((entry) => [entry.game_id, entry.game_name]));
  const countEntries = (gameId) => allEntries.filter((entry) => entry.game_id === gameId).length;

  return [...gameNames.keys()]
    .sort((first, second) => countEntries(second) - countEntries(first))
    .map((gameId) => ({
      gameName: gameNames.get(gameId),
      rows: buildGameRows(
        players.map(({ profile }) => profile.game_entries.find((each) => each.game_id === gameId)),
        games.find((game) => game.id === gameId)?.suggested_stats,
      ),
    }));
}

/** One `{ first, second, firstWinCount, secondWinCount }` for each pair of `players`. */
export function buildHeadToHeadPairs(players, results) {
  const profiles = players.map((player) => player.profile);
  const countWins = (winner, loser) =>
    results.find((result) => result.winner_id === winner.id && result.loser_id === loser.id)
      ?.match_count ?? 0;

  return profiles.flatMap((first, index) =>
    profiles.slice(index + 1).map((second) => ({
      first,
      second,
      firstWinCount: countWins(first, second),
      secondWinCount: countWins(second, first),
    })),
  );
}

/** "Ana leads 2–1", for a pair of buildHeadToHeadPairs. */
export function describeHeadToHead({ first, second, firstWinCount, secondWinCount }) {
  if (firstWinCount + secondWinCount === 0) return "They haven't played each other";
  if (firstWinCount === secondWinCount) return `Tied ${firstWinCount}–${secondWinCount}`;
  return firstWinCount > secondWinCount
    ? `${first.display_name} leads ${firstWinCount}–${secondWinCount}`
    : `${second.display_name} leads ${secondWinCount}–${firstWinCount}`;
}
