import { toCalendarDay } from '../../../../domain/calendar-day';
import { LISTED_HONEY_TYPES, listDistinctHoneyTypes } from '../../../../domain/harvests/honey-types';
import { sortNewestFirst } from '../../../../domain/harvests/register';
import { BLENDED_HONEY_TYPE, listAvailableHarvests, proposeLotLabel } from '../../../../domain/lots/proposals';
import { loadFormSource } from '../../../data/form-source';
import type { Reader } from '../../../data/reader';
import { loadRecordNames } from '../../../data/record-names';
import { loadTreatmentIndex } from '../../treatments/queries';

export async function loadLotForm(reader: Reader, id: string | undefined) {
  const [lots, ownHarvests, names, treatmentIndex] = await Promise.all([
    reader.listWithDeleted('lots'),
    reader.listRecords('harvests', { ownerId: reader.userId }),
    loadRecordNames(reader, ['apiaries', 'hives']),
    loadTreatmentIndex(reader),
  ]);
  const today = toCalendarDay(Date.now());
  const defaults = { extractedOn: today, ...proposeLotLabel(today, lots), honeyType: BLENDED_HONEY_TYPE };
  const source = await loadFormSource(reader, 'lots', { id, defaults });
  if (!source) return null;

  const otherLots = lots.filter((lot) => !lot.deleted && lot.id !== id);
  const harvests = listAvailableHarvests(sortNewestFirst(ownHarvests), otherLots);
  const usedTypes = [...harvests, ...otherLots].map(({ honeyType }) => honeyType);
  return {
    source,
    names,
    harvests,
    otherLots,
    treatmentIndex,
    // A deleted lot's number may be on jars, so it is not proposed again.
    numberedLots: lots,
    honeyTypes: listDistinctHoneyTypes([...usedTypes, ...LISTED_HONEY_TYPES]),
  };
}

export type LotFormData = NonNullable<Awaited<ReturnType<typeof loadLotForm>>>;
