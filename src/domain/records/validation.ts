import Joi from 'joi';
import { isCalendarDay } from '../calendar-day';
import { ID_PATTERN } from '../id';
import { MAX_NOTES_LENGTH, MAX_UNKNOWN_FIELDS } from '../limits';
import { MAX_INSTANT, MIN_INSTANT } from '../time';
import { isTimeZone } from '../time-zone';
import { type Field, type Fields, getDefaultValue, type IssueCode, type ValidationIssue } from './declaration';
import { getDeclaration, listFields, type RecordFields, type TableName } from './registry';

export const FIELD_NAME_PATTERN = /^[a-z][a-zA-Z0-9_]{0,39}$/;

const ISSUE_CODES: Record<string, IssueCode> = {
  'any.required': 'required',
  'array.max': 'tooMany',
  'object.max': 'tooMany',
  'number.base': 'notNumber',
  'number.integer': 'notInteger',
  'number.max': 'tooLarge',
  'number.min': 'tooSmall',
  'string.empty': 'required',
  'string.max': 'tooLong',
};

/** PostgreSQL refuses NUL and unpaired surrogates, so both are repaired before the length check. */
export const storableTextSchema = Joi.string()
  .replace(/\0/g, '')
  .replace(/[\ud800-\udfff]/gu, '\ufffd');

export const idSchema = Joi.string().pattern(ID_PATTERN);
export const instantSchema = Joi.number().integer().min(MIN_INSTANT).max(MAX_INSTANT);
export const calendarDaySchema = Joi.string().custom((value: string, helpers) =>
  isCalendarDay(value) ? value : helpers.error('any.invalid'),
);
export const timeZoneSchema = Joi.string().custom((value: string, helpers) =>
  isTimeZone(value) ? value : helpers.error('any.invalid'),
);

const unknownFieldSchema = Joi.alternatives(
  storableTextSchema.max(MAX_NOTES_LENGTH),
  Joi.number(),
  Joi.boolean(),
  Joi.valid(null, ''),
);

function buildValueSchema(field: Field): Joi.Schema {
  switch (field.kind) {
    case 'text': {
      const textSchema = storableTextSchema.trim().max(field.max);
      return field.required ? textSchema : textSchema.allow('');
    }
    case 'integer':
      return Joi.number().integer().min(field.min).max(field.max);
    case 'decimal':
      return Joi.number().unsafe().min(field.min).max(field.max);
    case 'boolean':
      return Joi.boolean();
    case 'instant':
      return instantSchema;
    case 'day':
      return calendarDaySchema;
    case 'enum':
      return Joi.valid(...field.values);
    case 'enumList':
      return Joi.array()
        .max(field.values.length)
        .items(Joi.valid(...field.values))
        .unique();
    case 'id':
      return idSchema;
    case 'idList': {
      const listSchema = Joi.array().max(field.max).items(idSchema);
      return field.allowsDuplicates ? listSchema : listSchema.unique();
    }
    case 'object':
      return buildObjectSchema(field.fields);
  }
}

function buildObjectSchema(fields: Fields): Joi.ObjectSchema {
  const keys = Object.entries(fields).map(([name, field]) => {
    const schema = buildValueSchema(field);
    return [name, field.required ? schema.required() : schema.default(getDefaultValue(field))];
  });
  return Joi.object(Object.fromEntries(keys))
    .pattern(FIELD_NAME_PATTERN, unknownFieldSchema)
    .max(keys.length + MAX_UNKNOWN_FIELDS);
}

/**
 * Returns `values` with undefined in place of null and '', for the declared fields. Joi's `empty` would do this too,
 * but it builds an error report for every other value, which doubles the time of a validation.
 */
function clearBlankFields(fields: readonly [string, Field][], values: object): object {
  const result: Record<string, unknown> = { ...values };
  for (const [name, field] of fields) {
    const value = result[name];
    if (value === null || value === '') result[name] = undefined;
    else if (field.kind === 'object' && typeof value === 'object' && !Array.isArray(value)) {
      result[name] = clearBlankFields(Object.entries(field.fields), value);
    }
  }
  return result;
}

const recordSchemas = new Map<TableName, Joi.ObjectSchema>();

/** Built on first use, because building every schema would delay the app's start. */
export function getRecordSchema(table: TableName): Joi.ObjectSchema {
  const schema =
    recordSchemas.get(table) ??
    buildObjectSchema(Object.fromEntries(listFields(table))).prefs({ abortEarly: false, errors: { render: false } });
  recordSchemas.set(table, schema);
  return schema;
}

function toValidationIssue({ path, type, context }: Joi.ValidationErrorItem): ValidationIssue {
  return { field: path.join('.'), code: ISSUE_CODES[type] ?? 'invalid', limit: context?.limit };
}

export class ValidationError extends Error {
  constructor(
    readonly table: TableName,
    readonly issues: ValidationIssue[],
  ) {
    const causes = issues.map(
      ({ field, code, limit }) => `${field}: ${code}${limit === undefined ? '' : ` (limit ${limit})`}`,
    );
    super(`Invalid ${table} record. ${causes.join(', ')}`);
  }
}

const MAX_REPORTED_ISSUES = 20;

/**
 * Returns the normalized fields of a record: text trimmed and defaults applied.
 * @throws ValidationError
 */
export function validateFields<Table extends TableName>(table: Table, fields: object): RecordFields<Table> {
  const { value, error } = getRecordSchema(table).validate(clearBlankFields(listFields(table), fields));
  if (error) throw new ValidationError(table, error.details.slice(0, MAX_REPORTED_ISSUES).map(toValidationIssue));
  const issue = getDeclaration(table).findIssue?.(value);
  if (issue) throw new ValidationError(table, [issue]);
  return value;
}

export function findRecordIssues(table: TableName, fields: object): ValidationIssue[] {
  try {
    validateFields(table, fields);
    return [];
  } catch (error) {
    if (error instanceof ValidationError) return error.issues;
    throw error;
  }
}

/** Checks the form inputs that `fields` declares and that belong to no record. Other keys of `values` are ignored. */
export function findFieldIssues(fields: Fields, values: object): ValidationIssue[] {
  const declaredValues = Object.fromEntries(Object.entries(values).filter(([name]) => name in fields));
  const { error } = buildObjectSchema(fields).validate(clearBlankFields(Object.entries(fields), declaredValues), {
    abortEarly: false,
  });
  return error?.details.map(toValidationIssue) ?? [];
}
