import type {z} from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface Variant {
  /** The field that differs from the valid example, or '' for the root. */
  field: string;
  /** The whole modified value. */
  value: unknown;
  /** False for an edge case that the schema does not rule out. */
  isInvalid: boolean;
}

const VALUE_BY_TYPE = {null: null, boolean: true, number: 7, string: 'text', array: [], object: {}};
const EDGE_STRINGS = [
  '',
  ' ',
  'text\0with NUL',
  'lone \ud800 surrogate',
  `'"\\%_;--<b> & | ! :*`,
  '층간소음 🔊 \u202e الضوضاء',
];

const listAlternatives = (schema: JsonSchema): JsonSchema[] =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];

function listConstraintViolations(schema: JsonSchema): unknown[] {
  const {type, minimum, maximum, minLength, maxLength} = schema;
  return [
    type === 'integer' && (minimum ?? 0) + 0.5,
    minimum !== undefined && minimum - 1,
    maximum !== undefined && maximum + 1,
    maximum !== undefined && Number.MAX_VALUE,
    !!minLength && 'x'.repeat(minLength - 1),
    maxLength !== undefined && 'x'.repeat(maxLength + 1),
    !!(schema.enum ?? schema.const ?? schema.pattern) && 'not valid!',
  ].filter(value => value !== false);
}

function listEdgeValues({type, minimum, maximum, maxLength, format}: JsonSchema): unknown[] {
  if (format === 'date-time') return ['0000-01-01T00:00:00Z', '9999-12-31T23:00:00Z', '2025-02-30T00:00:00Z'];
  if (type === 'string')
    return [...EDGE_STRINGS, '9'.repeat(maxLength ?? 99), '한'.repeat(Math.min(maxLength ?? 9, 1000))];
  return minimum === undefined ? [] : [minimum, maximum, Number.MIN_VALUE];
}

/** Derives one-field modifications of `example`. In a URL or header (`isText`), every value is a string. */
export function deriveVariants(schema: JsonSchema, example: unknown, isText = false): Variant[] {
  const alternatives = listAlternatives(schema);
  const types = alternatives.flatMap(({type}) => (type === 'integer' ? 'number' : type));
  const invalidValues = [
    ...Object.entries(VALUE_BY_TYPE).flatMap(([type, value]) => (isText || types.includes(type) ? [] : [value])),
    ...alternatives.flatMap(listConstraintViolations),
  ].filter(value => !alternatives.some(alternative => (alternative.enum ?? [alternative.const]).includes(value)));
  const variants = [
    ...invalidValues.map(value => ({field: '', value, isInvalid: true})),
    ...[...new Set(alternatives.flatMap(listEdgeValues))].map(value => ({field: '', value, isInvalid: false})),
  ];

  const {properties, required, additionalProperties, items, maxItems} = alternatives[0];
  for (const [name, propertySchema] of Object.entries(properties ?? {})) {
    const propertyVariants = deriveVariants(propertySchema, example[name], isText);
    if (required?.includes(name)) propertyVariants.push({field: '', value: undefined, isInvalid: true});
    for (const {field, value, isInvalid} of propertyVariants) {
      variants.push({field: field || name, value: {...example, [name]: value}, isInvalid});
    }
  }
  if (additionalProperties === false) {
    variants.push({field: 'unknownField', value: {...example, unknownField: 1}, isInvalid: true});
  }
  if (items) variants.push(...deriveVariants(items, example[0]).map(variant => ({...variant, value: [variant.value]})));
  if (maxItems) variants.push({field: '', value: Array(maxItems + 1).fill(example[0]), isInvalid: true});
  return variants;
}
