import { LINE_FIELD, NAME_FIELD, NOTES_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const apiaries = declareRecord({
  scope: 'apiary',
  fields: {
    name: NAME_FIELD,
    lat: { kind: 'decimal', min: -90, max: 90, stampGroup: 'pin' },
    lon: { kind: 'decimal', min: -180, max: 180, stampGroup: 'pin' },
    commune: { ...LINE_FIELD, searchable: true, since: 2 },
    notes: NOTES_FIELD,
  },
  findIssue: ({ lat, lon }) =>
    (lat === null) === (lon === null) ? null : { field: lat === null ? 'lat' : 'lon', code: 'required' },
});
