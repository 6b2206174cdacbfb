import { declareRecord } from '../declaration';

const PIXEL_COUNT_FIELD = { kind: 'integer', min: 0, max: 65_535, default: 0 } as const;

export const photos = declareRecord({
  scope: 'hiveChild',
  fields: {
    visitId: { kind: 'id', parent: 'visits', required: true, immutable: true },
    // Copied from the visit, so that access rules and the timeline need no join.
    hiveId: { kind: 'id', indexed: true, serverOwned: true },
    // `failed` is derived on the device from its own attempt count, and is never synced.
    uploadState: { kind: 'enum', values: ['pending', 'uploaded', 'failed'], default: 'pending', serverOwned: true },
    storagePath: { kind: 'text', max: 200, serverOwned: true },
    width: PIXEL_COUNT_FIELD,
    height: PIXEL_COUNT_FIELD,
  },
});
