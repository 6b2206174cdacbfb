import Joi from 'joi';
import { MAX_IMPORT_COLUMNS } from '../../../domain/imports/limits';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  IMPORT_KINDS,
  type ImportRequest,
  KIND_FIELDS,
  TEMPERATURE_UNIT_NAMES,
  WEIGHT_UNIT_NAMES,
} from '../../../domain/imports/protocol';
import { LANGUAGES } from '../../../domain/language';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { storableTextSchema, timeZoneSchema } from '../../../domain/records/validation';

const nameSchema = storableTextSchema.trim().max(MAX_NAME_LENGTH).empty('');

const columnSchema = Joi.object({
  field: Joi.valid(...new Set(Object.values(KIND_FIELDS).flat())).required(),
  scale: Joi.object({ min: Joi.number().required(), max: Joi.number().greater(Joi.ref('min')).required() }),
  isInverted: Joi.boolean(),
  unit: Joi.valid(...WEIGHT_UNIT_NAMES, ...TEMPERATURE_UNIT_NAMES),
});

export const importRequestSchema = Joi.object<ImportRequest>({
  timeZone: timeZoneSchema.required(),
  language: Joi.valid(...LANGUAGES).default('en'),
  weightUnit: Joi.valid('kg', 'lb').default('kg'),
  temperatureUnit: Joi.valid(...TEMPERATURE_UNIT_NAMES).default('celsius'),
  choices: Joi.object({
    tableIndex: Joi.number().integer().min(0),
    kind: Joi.valid(...IMPORT_KINDS),
    columns: Joi.object()
      .pattern(/^\d{1,3}$/, columnSchema)
      .max(MAX_IMPORT_COLUMNS),
    dateOrder: Joi.valid(...DATE_ORDERS),
    decimalMark: Joi.valid(...DECIMAL_MARKS),
    hiveName: nameSchema,
    apiaryName: nameSchema,
  }).default({}),
});
