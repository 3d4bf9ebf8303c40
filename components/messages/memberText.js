/** "Head coach · Lakemont State", or what else is known about the other person. */
export function formatMemberRole({ is_deleted, role, recruiter }) {
  if (is_deleted) return 'Account deleted';
  if (recruiter) return `${recruiter.title} · ${recruiter.school_name}`;
  return role === 'player' ? 'Player' : 'Recruiter · not verified';
}
