import { randomUUID } from 'node:crypto';

import { findOrRefuse, paginate } from '../replies';
import { VALORANT } from './games';

export function buildRequirement(overrides) {
  return {
    kind: 'rank',
    text: 'Ascendant or higher',
    is_met: null,
    player_value: null,
    ...overrides,
  };
}

export function buildOpening(overrides) {
  return {
    id: randomUUID(),
    game_id: VALORANT.id,
    game_name: VALORANT.name,
    role: '',
    grad_years: [],
    min_rank_tier: 7,
    min_gpa: null,
    requirements: [buildRequirement()],
    criteria: { game_id: VALORANT.id, min_rank_tier: 7 },
    ...overrides,
  };
}

export function buildSchoolRecruiter(overrides) {
  return { id: randomUUID(), display_name: 'Coach Bell', title: 'Head coach', ...overrides };
}

/** A profile for `state.schools`. */
export function buildSchool(overrides) {
  return {
    id: randomUUID(),
    name: 'Lakemont State',
    city: 'Lakemont',
    state: 'MI',
    logo_url: null,
    verified: true,
    games: [VALORANT.id],
    game_names: [VALORANT.name],
    offers_scholarship: true,
    scholarship_note: '',
    looking_for: '',
    opening_count: 0,
    openings: [],
    recruiters: [buildSchoolRecruiter()],
    fit: null,
    is_followed: false,
    is_committed: false,
    is_unlisted: false,
    can_edit: false,
    ...overrides,
  };
}

function summarizeSchool({ id, name, logo_url, fit }) {
  return { id, name, logo_url, fit };
}

export function buildProfileView(school) {
  return { id: randomUUID(), school: summarizeSchool(school), viewed_at: new Date().toISOString() };
}

export function buildScoutingActivity(school) {
  return {
    id: randomUUID(),
    school: summarizeSchool(school),
    tournament_id: randomUUID(),
    tournament_name: 'Winter Open',
  };
}

function buildCard({
  scholarship_note,
  looking_for,
  openings,
  recruiters,
  is_unlisted,
  can_edit,
  ...card
}) {
  return card;
}

/** Applies the name and scholarship filters. Tests of the others inspect the request. */
function filterSchools({ state, query }) {
  return state.schools.filter(
    (school) =>
      school.name.toLowerCase().includes(query.q ?? '') &&
      (school.offers_scholarship || !query.offers_scholarship),
  );
}

/** The signed-in recruiter's school has a profile without the test adding one. */
function findSchool({ state, user, params }) {
  const ownSchool = user.recruiter?.school;
  if (ownSchool && !state.schools.some((school) => school.id === ownSchool.id)) {
    state.schools.push(
      buildSchool({ ...ownSchool, can_edit: user.recruiter.status === 'verified' }),
    );
  }
  return findOrRefuse(state.schools, params.id);
}

function updateSchool(request, changes) {
  Object.assign(findSchool(request), changes);
}

function removeOpening(request) {
  const { openings } = findSchool(request);
  updateSchool(request, {
    openings: openings.filter(({ id }) => id !== request.params.opening_id),
  });
}

function storeOpening(request) {
  const opening = buildOpening(request.body);
  removeOpening(request);
  findSchool(request).openings.push(opening);
  return opening;
}

function storeCommitment({ state, body }) {
  state.schools.forEach((school) => {
    school.is_committed = school.id === body?.school_id;
  });
}

function setListed(request, isListed) {
  updateSchool(request, { verified: isListed, is_unlisted: !isListed });
  const { id, name, city, state, verified } = findSchool(request);
  return { id, name, city, state, verified, ipeds_id: null, website: '' };
}

export function createState() {
  return { schools: [], profileViews: [], scoutingActivity: [] };
}

export const handlers = {
  'GET /schools': (request) => paginate(filterSchools(request).map(buildCard), request.query),
  'GET /schools/{id}': findSchool,
  'PATCH /schools/{id}': (request) => Object.assign(findSchool(request), request.body),
  'POST /schools/{id}/unlist': (request) => setListed(request, false),
  'POST /schools/{id}/relist': (request) => setListed(request, true),
  'POST /schools/{id}/logo': (request) => {
    const logo = { logo_url: 'https://api.firstpick.test/media/logos/new.png' };
    updateSchool(request, logo);
    return logo;
  },
  'DELETE /schools/{id}/logo': (request) => updateSchool(request, { logo_url: null }),
  'POST /schools/{id}/openings': storeOpening,
  'PUT /schools/{id}/openings/{opening_id}': storeOpening,
  'DELETE /schools/{id}/openings/{opening_id}': removeOpening,
  'PUT /schools/{id}/follow': (request) => updateSchool(request, { is_followed: true }),
  'DELETE /schools/{id}/follow': (request) => updateSchool(request, { is_followed: false }),
  'PUT /me/commitment': storeCommitment,
  'DELETE /me/commitment': storeCommitment,
  'GET /me/profile-views': ({ state, query }) => paginate(state.profileViews, query),
  'GET /me/scouting-schools': ({ state, query }) => paginate(state.scoutingActivity, query),
};
