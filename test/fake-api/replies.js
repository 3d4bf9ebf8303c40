const DEFAULT_PAGE_SIZE = 25;

/** Thrown by a handler to answer with `{ code, message, fields }`. */
export class Refusal extends Error {
  constructor({ status = 400, code = 'invalid', message, fields = {} }) {
    super(message);
    this.status = status;
    this.body = { code, message, fields };
  }
}

/** Returns the row of `rows` whose id is `id`, or refuses with 404. */
export function findOrRefuse(rows, id) {
  const row = rows.find((candidate) => candidate.id === id);
  if (row) return row;
  throw new Refusal({
    status: 404,
    code: 'not_found',
    message: "We couldn't find that. It may have been removed.",
  });
}

/** Returns the `{ results, next }` page of `rows` that `query` asks for. */
export function paginate(rows, query) {
  const start = Number(query.cursor ?? 0);
  const end = start + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return { results: rows.slice(start, end), next: end < rows.length ? String(end) : null };
}
