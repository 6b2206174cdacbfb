import Joi from 'joi';
import { MAX_READING_WEIGHT_KG, type ReadingInput } from '../../../domain/sensors/reading';
import { DAY_MS } from '../../../domain/time';

const MAX_READINGS_PER_UPLOAD = 10_000;
/** An earlier time comes from a clock that was never set, or is in seconds. */
const MIN_READING_TIME = Date.UTC(2000, 0, 1);
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?<offset>Z|[+-]\d\d:?\d\d)?$/;

/** Returns NaN for a malformed value. An ISO time without an offset is in UTC. */
function parseReadingTime(value: unknown): number {
  if (typeof value === 'number') return Math.round(value);
  const match = typeof value === 'string' ? ISO_TIME_PATTERN.exec(value) : null;
  return match ? Date.parse(match.groups?.offset ? match[0] : `${match[0]}Z`) : Number.NaN;
}

const timeSchema = Joi.any().custom((value: unknown, helpers) => {
  const at = parseReadingTime(value);
  if (Number.isNaN(at) || at < MIN_READING_TIME) {
    return helpers.message({ custom: '{#label} must be an ISO 8601 time or epoch milliseconds, in 2000 or later' });
  }
  return at > Date.now() + DAY_MS ? helpers.message({ custom: '{#label} is more than 24 hours ahead' }) : at;
});
const timeOrNowSchema = timeSchema.default(() => Date.now());
const measurementSchema = Joi.number().unsafe().allow(null);
const weightSchema = measurementSchema.min(-MAX_READING_WEIGHT_KG).max(MAX_READING_WEIGHT_KG);
const batterySchema = measurementSchema.min(0).max(1000);

type NativeReading = ReadingInput & { serial?: string };

const nativeReadingSchema = Joi.object<NativeReading>({
  serial: Joi.string(),
  at: timeSchema.required(),
  weightKg: weightSchema,
  tempInC: measurementSchema,
  tempOutC: measurementSchema,
  battery: batterySchema,
  batteryVolts: batterySchema,
}).unknown();

export const nativeBodySchema = Joi.array<NativeReading[]>()
  .items(nativeReadingSchema)
  .single()
  .max(MAX_READINGS_PER_UPLOAD);

/** BEEP's names, then beelogger's. */
const VENDOR_FIELD_SCHEMAS = {
  weight_kg: weightSchema,
  t_i: measurementSchema,
  t: measurementSchema,
  bv: batterySchema,
  Gewicht: weightSchema,
  TempIn: measurementSchema,
  TempOut: measurementSchema,
  VBatt: batterySchema,
};

type VendorFields = { [Name in keyof typeof VENDOR_FIELD_SCHEMAS]?: number | null };

export const beepBodySchema = Joi.object<VendorFields & { key?: string }>({
  ...VENDOR_FIELD_SCHEMAS,
  key: Joi.string(),
})
  .or(...Object.keys(VENDOR_FIELD_SCHEMAS))
  .unknown();

interface ThingsStackMessage {
  end_device_ids: { device_id: string };
  received_at: number;
  /** Absent from the other message types that a webhook can deliver, such as joins. */
  uplink_message?: { decoded_payload?: VendorFields };
}

export const thingsStackBodySchema = Joi.object<ThingsStackMessage>({
  end_device_ids: Joi.object({ device_id: Joi.string().required() }).required(),
  received_at: timeOrNowSchema,
  uplink_message: Joi.object({ decoded_payload: Joi.object(VENDOR_FIELD_SCHEMAS) }),
}).prefs({ allowUnknown: true });

/** Returns no reading for a message without a measurement, which must not make a scale look online. */
export function mapVendorFields(at: number, fields: VendorFields = {}): ReadingInput[] {
  const measurements = {
    weightKg: fields.weight_kg ?? fields.Gewicht,
    tempInC: fields.t_i ?? fields.TempIn,
    tempOutC: fields.t ?? fields.TempOut,
    batteryVolts: fields.bv ?? fields.VBatt,
  };
  return Object.values(measurements).some((value) => typeof value === 'number') ? [{ at, ...measurements }] : [];
}
