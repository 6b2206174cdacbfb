import { LANGUAGES } from '../../language';
import { MAX_NAME_LENGTH } from '../../limits';
import { LINE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

const VARROA_THRESHOLD_FIELD = { kind: 'decimal', min: 0, max: 1000, since: 2 } as const;

/** A user's preferences. The record's id is the user's id, and it exists once a preference has been saved. */
export const profiles = declareRecord({
  scope: 'account',
  fields: {
    displayName: { kind: 'text', max: MAX_NAME_LENGTH },
    // Null follows the device's language.
    locale: { kind: 'enum', values: LANGUAGES },
    weightUnit: { kind: 'enum', values: ['kg', 'lb'], default: 'kg' },
    temperatureUnit: { kind: 'enum', values: ['celsius', 'fahrenheit'], default: 'celsius' },
    // An IANA name, which the app records so that a push can give a local time.
    timeZone: { kind: 'text', max: MAX_NAME_LENGTH },
    notifyReminders: { kind: 'boolean', default: true },
    notifyInvitations: { kind: 'boolean', default: true },
    notifyAlerts: { kind: 'boolean', default: true },
    // The heading of a register. The NAPI is a French keeper's number, and the SIRET that of their business.
    keeperAddress: { ...LINE_FIELD, since: 2 },
    napi: { kind: 'text', max: MAX_NAME_LENGTH, since: 2 },
    siret: { kind: 'text', max: MAX_NAME_LENGTH, since: 2 },
    // Mites per 100 bees, then mites fallen per day, above which to act.
    sampleThresholdSpring: { ...VARROA_THRESHOLD_FIELD, default: 1 },
    sampleThresholdBefore: { ...VARROA_THRESHOLD_FIELD, default: 3 },
    sampleThresholdAfter: { ...VARROA_THRESHOLD_FIELD, default: 2 },
    fallThresholdSpring: { ...VARROA_THRESHOLD_FIELD, default: 5 },
    fallThresholdBefore: { ...VARROA_THRESHOLD_FIELD, default: 10 },
    fallThresholdAfter: { ...VARROA_THRESHOLD_FIELD, default: 1 },
  },
});
