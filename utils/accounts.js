const ROLE_NAMES = { player: 'Player', recruiter: 'Recruiter', organizer: 'Organizer' };

export function formatRole(role) {
  return ROLE_NAMES[role] ?? 'Not set up yet';
}

/** Takes a user as `GET /me` and `GET /users` return it. */
export function getAccountName(user) {
  return (user.player ?? user.recruiter)?.display_name ?? user.email ?? 'Apple account';
}

/** "mayflick", "Head coach · Lakemont State", or the role of a user without a profile. */
export function describeAccount({ player, recruiter, role }) {
  if (player) return player.gamer_tag;
  return recruiter ? `${recruiter.title} · ${recruiter.school.name}` : formatRole(role);
}
