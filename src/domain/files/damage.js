// How a fault in a backup is found and put into words.
import { ValidationError } from 'yup';
import { Refusal } from '../refusal.js';
import { countOf, formatCount } from '../text.js';

export const damaged = (fault) => new Refusal(`This backup is damaged. ${fault}`);

export const isRecord = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const hasRepeats = (values) => new Set(values).size < values.length;

export function requireAtMost(count, most, noun, where) {
  if (count <= most) return;
  throw new Refusal(`${where} has ${countOf(count, noun)}. The limit is ${formatCount(most)}.`);
}

function withDefaults(schema, given, defaults) {
  const { fields } = schema.resolve({ value: given });
  const keys = Object.keys(fields ?? {});
  if (keys.length === 0) return given;
  const filled = {};
  for (const key of keys) {
    const value = given[key] === undefined ? defaults?.[key] : given[key];
    filled[key] = isRecord(value) ? withDefaults(fields[key], value, defaults?.[key]) : value;
  }
  return filled;
}

/** The schema's fields of `given`, with `defaults` for those left out. No value is ever coerced. */
export function checkedPart(schema, given, defaults, where) {
  if (!isRecord(given)) throw damaged(`${where} can’t be read.`);
  try {
    return schema.validateSync(withDefaults(schema, given, defaults), { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw damaged(`${where} has a missing or impossible “${error.path}”.`);
  }
}
