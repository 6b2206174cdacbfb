import { loadAccess } from '../../data/access';
import { findOwnerName } from '../../data/owner-name';
import type { Reader } from '../../data/reader';
import { loadColonyEventEntries } from '../colonies/event-entries';
import { loadFeedingEntries } from '../feedings/feeding-entries';
import { loadHarvestEntries } from '../harvests/harvest-entries';
import { loadMoveEntries } from '../moves/move-entries';
import { loadTreatmentEntries } from '../treatments/treatment-entries';
import { loadVarroaEntries } from '../varroa/count-entries';
import { loadVisitEntries } from '../visits/visit-entries';
import type { TimelineContext, TimelineEntry, TimelineSource } from './timeline-card';

const TIMELINE_SOURCES: TimelineSource[] = [
  loadVisitEntries,
  loadHarvestEntries,
  loadMoveEntries,
  loadTreatmentEntries,
  loadVarroaEntries,
  loadFeedingEntries,
  loadColonyEventEntries,
];

/** Lists everything recorded on one hive, newest first. `formerMemberLabel` names a deleted account. */
export async function loadTimeline(
  reader: Reader,
  hiveId: string,
  formerMemberLabel: string,
): Promise<TimelineEntry[]> {
  const hive = await reader.findRecord('hives', hiveId);
  if (!hive) return [];
  const [access, ownerName] = await Promise.all([loadAccess(reader), findOwnerName(reader, hive.ownerId)]);
  const context: TimelineContext = {
    hive,
    access,
    getAuthorName({ authorId, authorName }) {
      if (authorId === reader.userId) return '';
      return authorId === hive.ownerId ? ownerName : authorName || formerMemberLabel;
    },
  };
  const entries = await Promise.all(TIMELINE_SOURCES.map((loadEntries) => loadEntries(reader, context)));
  return entries.flat().sort((left, right) => right.at - left.at);
}
