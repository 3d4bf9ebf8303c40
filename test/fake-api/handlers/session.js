import { randomUUID } from 'node:crypto';

export function buildNewUser(overrides) {
  return {
    id: randomUUID(),
    email: 'new@example.com',
    role: null,
    status: 'active',
    created_at: '2026-09-01T12:00:00Z',
    player: null,
    recruiter: null,
    ...overrides,
  };
}

export function buildPlayerUser({ player, ...overrides } = {}) {
  return buildNewUser({
    email: 'maya@example.com',
    role: 'player',
    player: {
      display_name: 'Maya O.',
      gamer_tag: 'mayflick',
      varsity_score: 1385,
      visibility: 'public',
      ...player,
    },
    ...overrides,
  });
}

export function buildRecruiterUser({ recruiter, ...overrides } = {}) {
  return buildNewUser({
    email: 'bell@example.edu',
    role: 'recruiter',
    recruiter: {
      display_name: 'Riley Bell',
      title: 'Head coach',
      status: 'verified',
      rejection_reason: '',
      school: { id: randomUUID(), name: 'Lakemont State', state: 'MI' },
      ...recruiter,
    },
    ...overrides,
  });
}

export function buildOrganizerUser(overrides) {
  return buildNewUser({ email: 'staff@example.com', role: 'organizer', ...overrides });
}

export function createState() {
  return { user: null };
}

export const handlers = {
  'GET /me': ({ user }) => user,
  'POST /auth/renew': ({ user }) => ({ token: 'renewed-token', user }),
  'POST /auth/sign-out': () => undefined,
};
