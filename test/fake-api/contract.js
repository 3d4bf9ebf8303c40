// Checks the fake's routes and replies against the server's OpenAPI document.
import Ajv from 'ajv';
import addFormats from 'ajv-formats';

import openapi from '../../server/openapi.yaml';

const ajv = addFormats(new Ajv({ strict: false, logger: false, validateSchema: false }));
ajv.addSchema(openapi, 'openapi');

const PARAMETER_PATTERN = /\{(\w+)\}/g;

/** 'GET /players/{id}' and 'GET /players/{player_id}' give the same key. */
function getRouteKey(route) {
  return route.replace(PARAMETER_PATTERN, '{}');
}

const operations = new Map(
  Object.entries(openapi.paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => [
      getRouteKey(`${method.toUpperCase()} ${path}`),
      operation,
    ]),
  ),
);

function getOperation(route) {
  const operation = operations.get(getRouteKey(route));
  if (!operation) throw new Error(`${route} is not in server/openapi.yaml`);
  return operation;
}

export function getSuccessStatus(route) {
  return Number(Object.keys(getOperation(route).responses).find((status) => status[0] === '2'));
}

export function assertValidQuery(route, query) {
  const declaredNames = (getOperation(route).parameters ?? []).map((parameter) => parameter.name);
  const unknownNames = Object.keys(query).filter((name) => !declaredNames.includes(name));
  if (unknownNames.length > 0) {
    throw new Error(`${route} has no query parameter ${unknownNames.join(', ')}`);
  }
}

export function assertValidReply(route, status, body) {
  const { responses } = getOperation(route);
  const { content } = responses[status] ?? responses.default;
  if (!content && body !== undefined) throw new Error(`${route} has no body for status ${status}`);

  const schema = content?.['application/json']?.schema;
  if (!schema) return;

  const validate = schema.$ref
    ? ajv.getSchema(`openapi${schema.$ref}`)
    : ajv.compile({ ...schema, components: openapi.components });
  if (!validate(body)) {
    const problems = validate.errors.map(({ instancePath, message, params }) =>
      [`body${instancePath}`, message, params.additionalProperty].join(' ').trim(),
    );
    throw new Error(`${route} replied off its schema: ${problems.join('; ')}`);
  }
}
