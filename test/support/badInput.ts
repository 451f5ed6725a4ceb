// Spoils a valid input in one place. Each spoiler is a fast-check arbitrary of whole inputs.
import { cloneDeep, isPlainObject } from 'es-toolkit';
import { set, unset } from 'es-toolkit/compat';
import fc from 'fast-check';
import { z } from 'zod';
import { contracts } from '@domain/api';

const HUGE = 1_000_000;
const FILLERS = ['a', '7', ' ', '٧', '\u200f', '🌹'].map((filler) => filler.repeat(HUGE));
const ODD_NUMBERS = [-1, 0, 0.5, 2 ** 53 - 1, 1e308, -1e308];
const ODD_TEXTS = ['', '.', '..', '/', 'a/b', '__x__', '__proto__', 'constructor', '\0', '\ud800'];

export const NAMES_AN_ID = /^(id|keys?)$|(Id|Key)s?$/;

/** What the action's contract accepts, as a JSON schema. */
export const shapeOf = (action) =>
  z.toJSONSchema(contracts[action].input, {
    io: 'input',
    unrepresentable: 'any',
    // A parser's limit shows only in what it does.
    override({ zodSchema, jsonSchema }) {
      if (jsonSchema.type === 'string' && !zodSchema.safeParse('a'.padEnd(HUGE)).success)
        jsonSchema.maxLength ??= HUGE;
    },
  });

export const branchesOf = (shape) => (shape.anyOf ?? shape.oneOf)?.flatMap(branchesOf) ?? [shape];

function nested(depth, wrap = (inner) => [inner]) {
  let value = [];
  for (let level = 0; level < depth; level += 1) value = wrap(value);
  return value;
}

const typeOf = (value) => (Array.isArray(value) ? 'array' : value === null ? 'null' : typeof value);
const allows = (branches, value) =>
  branches.some(({ type }) =>
    [type].flat().join().replace('integer', 'number').includes(typeOf(value)),
  );

/** Every value in the input, with what the contract says of it. */
function placesIn(value, branches, path = ['input'], isRequired = true) {
  const inside = Object.entries(Array.isArray(value) || isPlainObject(value) ? value : {});
  return [
    { path, value, branches, isRequired },
    ...inside.flatMap(([key, inner]) =>
      placesIn(
        inner,
        branches.flatMap((one) => one.items ?? one.properties?.[key] ?? []).flatMap(branchesOf),
        [...path, key],
        branches.some(({ required }) => required?.includes(key)),
      ),
    ),
  ];
}

const isText = ({ value }) => typeof value === 'string';

const SPOILERS = {
  'a wrong type': ({ branches }) =>
    fc.jsonValue({ maxDepth: 1 }).filter((value) => !allows(branches, value)),
  'a missing field': ({ isRequired }) => isRequired && fc.constant(undefined),
  'an extra field': ({ value }) =>
    isPlainObject(value) &&
    fc
      .tuple(fc.oneof(fc.constantFrom('role', 'balanceIqd'), fc.uuid()), fc.jsonValue())
      .map(([name, extra]) => ({ ...value, [name]: extra })),
  'a huge string': (place) =>
    isText(place) && fc.nat(FILLERS.length - 1).map((at) => place.value + FILLERS[at]),
  'a huge list': ({ value }) => Array.isArray(value) && fc.constant(Array(5000).fill(value[0])),
  'deep nesting': () =>
    fc
      .tuple(fc.integer({ min: 20, max: 20_000 }), fc.boolean())
      .map(([depth, inObjects]) => nested(depth, inObjects ? (inner) => ({ inner }) : undefined)),
  'a slash in an id': (place) =>
    isText(place) &&
    NAMES_AN_ID.test(place.path.findLast(isNaN)) &&
    fc
      .tuple(fc.nat(place.value.length), fc.constantFrom('/', '//', '/../', '/a/'))
      .map(([at, slash]) => place.value.slice(0, at) + slash + place.value.slice(at)),
};

function withValue(input, path, value) {
  const request = { input: cloneDeep(input) };
  if (value === undefined) unset(request, path);
  else set(request, path, value);
  return { ...request, where: path.join('.') };
}

const placesOf = (action, input) => placesIn(input, branchesOf(shapeOf(action)));

/** Each kind of damage at each place where it applies, `numRuns` times. No contract may accept any. */
export function spoiled(action, input, sampling) {
  return placesOf(action, input).flatMap((place) =>
    Object.entries(SPOILERS).flatMap(([damage, spoilerOf]) => {
      const spoiler = spoilerOf(place);
      const values = spoiler ? fc.sample(spoiler, sampling) : [];
      return [...new Set(values)].map((value) => ({
        damage,
        ...withValue(input, place.path, value),
      }));
    }),
  );
}

/** Inputs that no app would send and that the contract lets through to the handler. */
export function oddButAccepted(action, input) {
  const oddOnes = { number: ODD_NUMBERS, string: ODD_TEXTS };
  return placesOf(action, input)
    .flatMap(({ path, value }) =>
      (oddOnes[typeof value] ?? []).map((odd) => ({
        damage: JSON.stringify(odd),
        ...withValue(input, path, odd),
      })),
    )
    .filter((odd) => contracts[action].input.safeParse(odd.input).success);
}
