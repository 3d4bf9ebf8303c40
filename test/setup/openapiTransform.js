// A jest transform, so that the file is parsed once and cached instead of once per test file.
const { parse } = require('yaml');

/** Rewrites OpenAPI 3.0's `nullable` as JSON Schema, and forbids undeclared properties. */
function convertSchemaNode(_key, node) {
  if (node === null || typeof node !== 'object' || Array.isArray(node)) return node;

  const { nullable, ...schema } = node;
  if (schema.type === 'object' && schema.properties) schema.additionalProperties ??= false;
  return nullable ? { anyOf: [schema, { type: 'null' }] } : schema;
}

module.exports = {
  process(source) {
    const document = JSON.parse(JSON.stringify(parse(source)), convertSchemaNode);
    return { code: `module.exports = ${JSON.stringify(document)};` };
  },
};
