import { type CalendarDay, getStartOfDay } from '../calendar-day';
import type { RecordOf } from '../records/registry';

export type HoneyFlow = RecordOf<'honey_flows'>;

/** Orders flows by the distance between their end and `day`, since supers come off when a flow ends. */
export function sortByLikelihood(flows: readonly HoneyFlow[], day: CalendarDay): HoneyFlow[] {
  const instant = getStartOfDay(day);
  return flows
    .map((flow) => ({ flow, distance: Math.abs(getStartOfDay(flow.end) - instant) }))
    .sort((left, right) => left.distance - right.distance)
    .map(({ flow }) => flow);
}
