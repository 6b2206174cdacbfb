import fc from 'fast-check';

const EDGE_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', `${'a'.repeat(59)}🐝`, '\r\nX-Header: 1', '%', '../..', "'; --", '\\'],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', '1e999', '{', '{}', '[]', '[null]', '[[]]', '"\\u0000"'],
  ...['{"__proto__":1}', '{"toString":1}', '0000-00-00', '0000-01-01', '9999-12-31', '2024-02-30', 'x'.repeat(25_000)],
];
const EDGE_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 8.64e15 + 1, -1e308, 1e308];
const EDGE_STRUCTURES = [null, true, [], [null], {}, { toString: 1, valueOf: 1 }, { length: 1e9 }];

export const malformedText = fc.oneof(fc.constantFrom(...EDGE_TEXTS), fc.string({ unit: 'binary' }));
export const malformedValue = fc.oneof(
  malformedText,
  fc.constantFrom(...EDGE_NUMBERS),
  fc.constantFrom(...EDGE_STRUCTURES),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Mostly valid, so that a request gets past validation with its malformed part. */
export const preferValid = (valid, malformed) => fc.oneof({ arbitrary: valid, weight: 7 }, malformed);

function buildLeafArbitrary(schema, { allow = [], rules = [], whens }, knownValues) {
  // A rule that refers to a sibling cannot be checked on its own.
  if (whens || rules.some((rule) => rule.args?.limit?.ref)) return fc.constantFrom(...knownValues);
  const limits = rules.map((rule) => rule.args?.limit).filter(Number.isFinite);
  const candidateLists = [knownValues, [...allow, ...limits, ...EDGE_TEXTS, ...EDGE_NUMBERS, ...EDGE_STRUCTURES]];
  const acceptedLists = candidateLists
    .map((candidates) => candidates.filter((candidate) => !schema.validate(candidate).error))
    .filter((accepted) => accepted.length > 0);
  return acceptedLists.length > 0 ? fc.oneof(...acceptedLists.map((list) => fc.constantFrom(...list))) : malformedValue;
}

/**
 * Generates values in the shape of a Joi schema: the least usual ones that it accepts, and some that it refuses.
 * `getKnownValues(name)` lists the values that mean something to the server, such as the ids of stored records.
 */
export function buildSchemaArbitrary(schema, getKnownValues, name = '', description = schema.describe()) {
  const { keys } = description;
  if (!keys) return preferValid(buildLeafArbitrary(schema, description, getKnownValues(name)), malformedValue);
  const names = Object.keys(keys);
  const model = names.map((key) => [key, buildSchemaArbitrary(schema.extract(key), getKnownValues, key, keys[key])]);
  const requiredKeys = names.filter((key) => keys[key].flags?.presence === 'required');
  return preferValid(fc.record(Object.fromEntries(model), { requiredKeys }), malformedValue);
}
