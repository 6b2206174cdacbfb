import type { CalendarDay } from '../../../domain/calendar-day';
import { getStartOfDay } from '../../../domain/calendar-day';
import type { Suggestion } from '../../../domain/health/suggestions';
import { useTranslation } from '../../text/use-translation';
import { useFormatter } from '../../ui/formatter';

/** Returns a function that gives a suggestion's task title, its reason and its due date in the user's words. */
export function useSuggestionText() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const formatShortDay = (day: CalendarDay) => formatInstant(getStartOfDay(day), { day: 'numeric', month: 'short' });

  return ({ kind, observedOn, dueOn }: Suggestion) => ({
    title: t(`suggestions.titles.${kind}`),
    reason: t(`suggestions.reasons.${kind}`, { date: formatShortDay(observedOn) }),
    dueDate: formatShortDay(dueOn),
  });
}
