/** "Valorant Duelist opening", or "Valorant opening" for any role. */
export function formatOpeningTitle({ game_name: gameName, role }) {
  return [gameName, role, 'opening'].filter(Boolean).join(' ');
}
