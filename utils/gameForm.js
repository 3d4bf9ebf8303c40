const TIER_COUNT = 10;
const NEW_GAME = {
  name: '',
  team_size: '',
  tier_names: Array(TIER_COUNT).fill(''),
  roles: [],
  suggested_stats: [],
};

/** A row remembers `savedName`, which tells a renamed role from a removed and an added one. */
const buildRows = (names) => names.map((name) => ({ name, savedName: name }));
const getNames = (rows) => rows.map((row) => row.name.trim());

export function buildGameFormValues(game = NEW_GAME) {
  return {
    name: game.name,
    team_size: String(game.team_size),
    tierRows: buildRows(game.tier_names),
    roleRows: buildRows(game.roles),
    statRows: buildRows(game.suggested_stats),
  };
}

export function buildGameBody({ name, team_size, tierRows, roleRows, statRows }) {
  const renamedRows = roleRows.filter((row) => row.savedName && row.savedName !== row.name.trim());
  return {
    name,
    team_size: Number(team_size),
    tier_names: getNames(tierRows),
    // Giving a role the name of another merges the two.
    roles: [...new Set(getNames(roleRows))],
    suggested_stats: getNames(statRows),
    renamed_roles: Object.fromEntries(renamedRows.map((row) => [row.savedName, row.name.trim()])),
  };
}

/** The roles of `game` that saving `body` takes away from their players. */
export function getRemovedRoles(game, body) {
  const keptRoles = [...body.roles, ...Object.keys(body.renamed_roles)];
  return game.roles.filter((role) => !keptRoles.includes(role));
}
