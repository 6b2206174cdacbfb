import { LINE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const SHARE_ROLES = ['editor', 'viewer'] as const;
const SHARE_STATUSES = ['pending', 'accepted', 'revoked'] as const;

const EMAIL_FIELD = { kind: 'text', max: 254 } as const;

/** The synced copy of a row of the server's `shares` table. Exactly one of `hiveId` and `apiaryId` is set. */
export const shares = declareRecord({
  scope: 'share',
  serverOwned: true,
  fields: {
    hiveId: { kind: 'id' },
    apiaryId: { kind: 'id' },
    userId: { kind: 'id', required: true },
    role: { kind: 'enum', values: SHARE_ROLES, required: true },
    status: { kind: 'enum', values: SHARE_STATUSES, required: true },
    // Copies that the server keeps current, because neither user may read the other's account or an unshared target.
    ownerName: LINE_FIELD,
    ownerEmail: EMAIL_FIELD,
    userName: LINE_FIELD,
    userEmail: EMAIL_FIELD,
    targetName: LINE_FIELD,
  },
});
