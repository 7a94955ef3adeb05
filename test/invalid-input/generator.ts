import { createId } from '@atrium/domain/engine/ids';
import { SimpleFaker } from '@faker-js/faker';
import { attempt } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';

import { EXAMPLES_BY_FIELD, NUMBERS, TEXTS } from './values.ts';

const MAX_ATTEMPT_COUNT = 30;
const REFERENCE_DESCRIPTION = /^The id of an? \w+ (\w+)\./;

/** A schema that throws has a fault, which the server is then to show. */
function isAccepted(schema, value) {
  const [error, result] = attempt(() => schema.safeParse(value));
  return error !== null || result.success;
}

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Generates input from zod schemas. Its ids name `subjects`. Each `seedText` gives its own fixed sequence. */
export function createGenerator(seedText, { subjects, attachment, optionalFieldProbability = 1 }) {
  const faker = new SimpleFaker();
  faker.seed([...Buffer.from(seedText)]);
  const { helpers, datatype } = faker;

  function generateId({ description = '' }, field) {
    const kindName = REFERENCE_DESCRIPTION.exec(description)?.[1] ?? field.replace(/Ids?$/, '');
    const matches = subjects.filter((subject) => subject.kind.name === kindName);
    if (matches.length > 0) return helpers.arrayElement(matches).id;
    return datatype.boolean(0.7) ? createId() : helpers.arrayElement(subjects).id;
  }

  function generateScalar(schema, field, values) {
    const examples = datatype.boolean(0.7) ? (EXAMPLES_BY_FIELD[field] ?? []) : [];
    return [...helpers.shuffle(examples), ...helpers.shuffle(values)].find((value) =>
      isAccepted(schema, value),
    );
  }

  function generateObject(shape) {
    const entries = Object.entries(shape).map(([name, child]) => [name, generateInput(child, name)]);
    const object = Object.fromEntries(entries.filter(([, value]) => value !== undefined));
    const { id, size, storageKey } = attachment;
    return 'storageKey' in shape ? { ...object, id, size, storageKey } : object;
  }

  function generateCandidate(schema, field) {
    const { def } = schema;

    switch (def.type) {
      case 'object':
        return generateObject(def.shape);
      case 'record':
        return datatype.boolean() ? {} : { [generateInput(def.keyType)]: generateInput(def.valueType) };
      case 'array':
        return helpers.multiple(() => generateInput(def.element, field), { count: { min: 0, max: 3 } });
      case 'tuple':
        return def.items.map((item) => generateInput(item, field));
      case 'union':
        return generateInput(helpers.arrayElement(def.options), field);
      case 'optional':
      case 'default':
      case 'prefault':
        return helpers.maybe(() => generateInput(def.innerType, field), {
          probability: optionalFieldProbability,
        });
      case 'nullable':
        return helpers.maybe(() => generateInput(def.innerType, field), { probability: 0.8 }) ?? null;
      case 'pipe':
        return generateInput(def.in, field);
      case 'enum':
        return helpers.objectValue(def.entries);
      case 'literal':
        return helpers.arrayElement(def.values);
      case 'string':
        return def.format === 'uuid' ? generateId(schema, field) : generateScalar(schema, field, TEXTS);
      default:
        return generateScalar(schema, field, [...NUMBERS, true, false, null]);
    }
  }

  /** Returns an input that `schema` accepts or, failing that, the last attempt at one. */
  function generateInput(schema, field = '') {
    let candidate;
    for (let count = 0; count < MAX_ATTEMPT_COUNT; count += 1) {
      candidate = generateCandidate(schema, field);
      if (candidate === undefined || isAccepted(schema, candidate)) break;
    }
    return candidate;
  }

  /** Passes one value at any depth of `input` through `fault`. */
  function injectFault(input, fault) {
    const paths = listPaths(input);
    if (paths.length === 0) return { unknownField: fault('') };

    const path = helpers.arrayElement(paths);
    const value = get(input, path);
    return set(input, path, fault(typeof value === 'object' ? '' : value));
  }

  return { generateInput, injectFault };
}
