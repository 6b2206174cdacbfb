interface FieldOptions {
  required?: true;
  default?: string | number | boolean;
  /** Adds an index to the device database. */
  indexed?: true;
  /** Device schema version that added the field. Defaults to the table's. */
  since?: number;
  /** Fields with the same group name are stamped together, so a merge never mixes two edits of them. */
  stampGroup?: string;
  /** Search finds the record by this text. */
  searchable?: true;
  /** Only the server writes the field. A pushed value is ignored. */
  serverOwned?: true;
  /** The value cannot change once the record is stored. */
  immutable?: true;
  /** Forms refuse a date after today. The store and the server accept it. */
  pastOnly?: true;
}

export type Field = FieldOptions &
  (
    | { kind: 'text'; max: number }
    | { kind: 'integer' | 'decimal'; min: number; max: number }
    | { kind: 'boolean' | 'instant' | 'day' }
    | { kind: 'enum'; values: readonly string[] }
    | { kind: 'enumList'; values: readonly string[] }
    // With `parent`, the server requires that record to exist and to have the same owner.
    | { kind: 'id'; parent?: string }
    | { kind: 'idList'; max: number; parent?: string; allowsDuplicates?: true }
    | { kind: 'object'; fields: Fields }
  );

export type Fields = Readonly<Record<string, Field>>;

type PresentValue<F extends Field> = F extends { kind: 'enum'; values: readonly (infer Value)[] }
  ? Value
  : F extends { kind: 'enumList'; values: readonly (infer Value)[] }
    ? Value[]
    : F extends { kind: 'object'; fields: infer Nested extends Fields }
      ? FieldValues<Nested>
      : F['kind'] extends 'integer' | 'decimal' | 'instant'
        ? number
        : F['kind'] extends 'boolean'
          ? boolean
          : F['kind'] extends 'idList'
            ? string[]
            : string;

type NonNullableField = { required: true } | { default: unknown } | { kind: 'text' | 'idList' | 'enumList' };

export type FieldValues<Declared extends Fields> = {
  -readonly [Name in keyof Declared]: Declared[Name] extends NonNullableField
    ? PresentValue<Declared[Name]>
    : PresentValue<Declared[Name]> | null;
};

/** Each code has a message under `validation` in the app's text. */
export type IssueCode =
  | 'required'
  | 'invalid'
  | 'notNumber'
  | 'notInteger'
  | 'tooSmall'
  | 'tooLarge'
  | 'tooLong'
  | 'tooMany'
  | 'endBeforeStart'
  | 'noHiveChosen'
  | 'noActiveHive'
  | 'hiveEnded'
  | 'alreadyInApiary'
  | 'futureDate'
  | 'futureMove'
  | 'beforeHarvest'
  | 'beforeExtraction'
  | 'beforeJarRun'
  | 'lotNumberTaken'
  | 'nameTaken';

export interface ValidationIssue {
  /** Dotted path, such as `weather.tempC`. */
  field: string;
  code: IssueCode;
  limit?: number;
}

/** Selects the access rules of a table. See `access/permissions.ts`. */
export type AccessScope = 'account' | 'apiary' | 'hive' | 'hiveChild' | 'move' | 'harvest' | 'task' | 'share';

export interface RecordDeclaration<Declared extends Fields = Fields> {
  scope: AccessScope;
  /** Device schema version that added the table. Defaults to 1. */
  since?: number;
  /** Only the server writes records of this table. */
  serverOwned?: true;
  /** The fields of a server-owned table that users may still change, on records that exist. */
  editableFields?: readonly string[];
  fields: Declared;
  /** Checks rules that span fields, once each field is valid. */
  findIssue?(values: FieldValues<Declared>): ValidationIssue | null;
}

export function declareRecord<const Declared extends Fields>(
  declaration: RecordDeclaration<Declared>,
): RecordDeclaration<Declared> {
  return declaration;
}

export function getDefaultValue(field: Field): string | number | boolean | string[] | null {
  if (field.kind === 'idList' || field.kind === 'enumList') return [];
  return field.default ?? (field.kind === 'text' ? '' : null);
}
