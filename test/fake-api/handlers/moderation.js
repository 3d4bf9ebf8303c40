import { randomUUID } from 'node:crypto';

import { findOrRefuse, paginate } from '../replies';

function buildUserSummary(overrides) {
  return { id: randomUUID(), name: 'Maya O.', role: 'player', status: 'active', ...overrides };
}

/** An account for `state.users`. `user` comes from a builder of handlers/session. */
export function buildAccount(user) {
  return { suspension_reason: '', report_count: 0, ...user };
}

/** A report for `state.reports`, about a message unless overridden. */
export function buildReport({ evidence, ...overrides } = {}) {
  const reporter = buildUserSummary();
  const sentAt = new Date().toISOString();
  return {
    id: randomUUID(),
    reporter_id: reporter.id,
    reporter,
    reported_user: buildUserSummary({ name: 'Coach Bell', role: 'recruiter' }),
    target_type: 'message',
    target_id: randomUUID(),
    title: 'Coach Bell',
    reason: 'Makes me feel unsafe',
    status: 'open',
    created_at: sentAt,
    is_content_removed: false,
    is_user_suspended: false,
    resolution_note: '',
    resolved_at: null,
    evidence: {
      title: 'Coach Bell',
      subtitle: '',
      text: '',
      messages: [
        { body: 'Hello coach', sent_at: sentAt, is_from_reporter: true, is_reported: false },
        { body: 'Keep this secret', sent_at: sentAt, is_from_reporter: false, is_reported: true },
      ],
      ...evidence,
    },
    clip: null,
    can_remove_content: true,
    can_suspend_user: true,
    ...overrides,
  };
}

export function buildAuditLogEntry(overrides) {
  return {
    id: randomUUID(),
    organizer: buildUserSummary({ name: 'staff@example.com', role: 'organizer' }),
    action: 'user.suspend',
    target_id: randomUUID(),
    summary: 'Suspended an account',
    note: 'Cheating',
    subject_user: buildUserSummary(),
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

function toListedReport(report) {
  const { evidence, clip, can_remove_content, can_suspend_user, ...listedReport } = report;
  return listedReport;
}

function toListedAccount({ report_count, ...listedAccount }) {
  return listedAccount;
}

function isListed(row, query) {
  const hasText = JSON.stringify(row)
    .toLowerCase()
    .includes(query.q ?? '');
  return hasText && row.status === (query.status ?? row.status);
}

export function createState() {
  return { reports: [], users: [], auditLog: [] };
}

export const handlers = {
  'GET /console': ({ state }) => ({
    open_reports: state.reports.filter((report) => report.status === 'open').length,
    pending_recruiters: 0,
    requested_schools: 0,
  }),
  'POST /reports': ({ user, body }) => ({
    id: randomUUID(),
    reporter_id: user.id,
    status: 'open',
    created_at: new Date().toISOString(),
    ...body,
  }),
  'GET /reports': ({ state, query }) =>
    paginate(state.reports.filter((row) => isListed(row, query)).map(toListedReport), query),
  'GET /reports/{report_id}': ({ state, params }) => findOrRefuse(state.reports, params.report_id),
  'POST /reports/{report_id}/resolve': ({ state, params, body }) =>
    toListedReport(
      Object.assign(findOrRefuse(state.reports, params.report_id), {
        status: 'resolved',
        is_content_removed: body.removes_content ?? false,
        is_user_suspended: body.suspends_user ?? false,
        resolution_note: body.note ?? '',
      }),
    ),
  'GET /users': ({ state, query }) =>
    paginate(state.users.filter((row) => isListed(row, query)).map(toListedAccount), query),
  'GET /users/{user_id}': ({ state, params }) => findOrRefuse(state.users, params.user_id),
  'POST /users/{user_id}/suspend': ({ state, params, body }) =>
    Object.assign(findOrRefuse(state.users, params.user_id), {
      status: 'suspended',
      suspension_reason: body.reason,
    }),
  'POST /users/{user_id}/reinstate': ({ state, params }) =>
    Object.assign(findOrRefuse(state.users, params.user_id), {
      status: 'active',
      suspension_reason: '',
    }),
  'GET /audit-log': ({ state, query }) => paginate(state.auditLog, query),
};
