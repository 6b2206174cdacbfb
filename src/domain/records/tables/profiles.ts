import { LANGUAGES } from '../../language';
import { MAX_NAME_LENGTH } from '../../limits';
import { declareRecord } from '../declaration';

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
  },
});
