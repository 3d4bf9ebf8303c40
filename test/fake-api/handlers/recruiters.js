import { randomUUID } from 'node:crypto';

import { findOrRefuse, paginate } from '../replies';
import { buildRecruiterUser } from './session';

export function buildDirectorySchool(overrides) {
  return {
    id: randomUUID(),
    name: 'Harlow Tech',
    city: 'Harlow',
    state: 'OH',
    ipeds_id: 100001,
    website: 'www.harlow.example/',
    verified: false,
    ...overrides,
  };
}

export function buildApplication(overrides) {
  return {
    id: randomUUID(),
    email: 'jun@harlow.example',
    display_name: 'Jun Nakamura',
    title: 'Head coach',
    status: 'pending',
    rejection_reason: '',
    applied_at: '2026-09-01T12:00:00Z',
    school: buildDirectorySchool(),
    ...overrides,
  };
}

export function buildRequestedSchool(overrides) {
  return {
    id: randomUUID(),
    name: 'Westhaven Shore University',
    state: 'OR',
    created_at: '2026-09-01T12:00:00Z',
    pending_recruiters: [buildApplication()],
    ...overrides,
  };
}

export function createState() {
  return { directorySchools: [buildDirectorySchool()], applications: [], requestedSchools: [] };
}

function applyAsRecruiter(state, { display_name, title, school_id, school_request }) {
  const previous = state.user.recruiter;
  const isSameSchool = previous && school_id === previous.school.id;
  const school = isSameSchool
    ? previous.school
    : (school_request ?? findOrRefuse(state.directorySchools, school_id));
  const staysVerified =
    isSameSchool && previous.status === 'verified' && previous.display_name === display_name;
  state.user = buildRecruiterUser({
    id: state.user.id,
    recruiter: {
      display_name,
      title,
      status: staysVerified ? 'verified' : 'pending',
      school: { id: school.id ?? randomUUID(), name: school.name, state: school.state },
    },
  });
  return state.user;
}

function removeRow(rows, id) {
  return rows.splice(rows.indexOf(findOrRefuse(rows, id)), 1)[0];
}

function decideApplication(status) {
  return ({ state, params }) => ({ ...removeRow(state.applications, params.recruiter_id), status });
}

function decideSchool({ state, params }) {
  const { id, name } = removeRow(state.requestedSchools, params.school_id);
  return buildDirectorySchool({ id, name });
}

export const handlers = {
  'GET /school-directory': ({ state, query }) => ({
    results: state.directorySchools.filter(({ name }) =>
      name.toLowerCase().includes(query.q.toLowerCase()),
    ),
    next: null,
  }),
  'POST /recruiters': ({ state, body }) => applyAsRecruiter(state, body),
  'PATCH /recruiters/{recruiter_id}': ({ state, body }) => applyAsRecruiter(state, body),
  'GET /approvals/recruiters': ({ state, query }) => paginate(state.applications, query),
  'GET /approvals/schools': ({ state, query }) => paginate(state.requestedSchools, query),
  'POST /recruiters/{recruiter_id}/approve': decideApplication('verified'),
  'POST /recruiters/{recruiter_id}/reject': decideApplication('rejected'),
  'POST /schools/{school_id}/approve': decideSchool,
  'POST /schools/{school_id}/reject': decideSchool,
};
