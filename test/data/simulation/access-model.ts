/** Who may see what, written without the product's access rules. `records` maps an id to the server's row. */
export class AccessModel {
  /** `{id, ownerId, userId, targetId, role}` of each accepted share. */
  shares = [];

  isShared(userId, targetId) {
    return this.shares.some((share) => share.userId === userId && share.targetId === targetId);
  }

  canSeeHive(userId, hive) {
    return this.isShared(userId, hive.id) || this.isShared(userId, hive.apiaryId);
  }

  canSeeRecord(userId, record, records) {
    if (record.ownerId === userId) return true;
    if (record.table !== 'apiaries') return this.canSeeHive(userId, records.get(record.hiveId ?? record.id));
    const hives = [...records.values()].filter((hive) => hive.apiaryId === record.id && !hive.deleted);
    return this.isShared(userId, record.id) || hives.some((hive) => this.canSeeHive(userId, hive));
  }

  canEditAnyRecord(userId, ownerId) {
    const isEditorShare = (share) => share.userId === userId && share.ownerId === ownerId && share.role === 'editor';
    return userId === ownerId || this.shares.some(isEditorShare);
  }

  listShareIds(userId) {
    return this.shares.filter((share) => [share.ownerId, share.userId].includes(userId)).map((share) => share.id);
  }
}
