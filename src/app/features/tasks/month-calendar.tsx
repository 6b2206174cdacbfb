import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { addCalendarDays, type CalendarDay, getStartOfDay, toCalendarDay } from '../../../domain/calendar-day';
import { isTaskOverdue } from '../../../domain/tasks/overdue';
import type { ListedTask } from '../../../domain/tasks/task-groups';
import { useTranslation } from '../../text/use-translation';
import { Button, IconButton } from '../../ui/button';
import { useFormatter } from '../../ui/formatter';
import { Row, Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const SUNDAY_FIRST_LOCALE_PATTERN = /-(US|CA)\b/;
const MAX_BADGE_COUNT = 99;
/** Seven columns cannot reflow, so their text grows less than other text. */
const MAX_FONT_SCALE = 1.5;

export const LONG_DAY_FORMAT = { weekday: 'long', day: 'numeric', month: 'long' } as const;

function listWeeks(month: number, locale: string): CalendarDay[][] {
  const weekStartsOn = SUNDAY_FIRST_LOCALE_PATTERN.test(locale) ? 0 : 1;
  return eachWeekOfInterval({ start: startOfMonth(month), end: endOfMonth(month) }, { weekStartsOn }).map((weekStart) =>
    Array.from({ length: 7 }, (_, index) => addCalendarDays(toCalendarDay(weekStart), index)),
  );
}

interface MonthCalendarProps {
  /** Its month is the one shown. */
  selectedDay: CalendarDay;
  entriesByDay: Map<CalendarDay, ListedTask[]>;
  now: number;
  onSelect(day: CalendarDay): void;
}

function DayCell({ day, selectedDay, entriesByDay, now, onSelect }: MonthCalendarProps & { day: CalendarDay }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const styles = useStyles();
  const entries = entriesByDay.get(day) ?? [];
  const hasOverdueTask = entries.some(({ task }) => isTaskOverdue(task, now));
  const isSelected = day === selectedDay;
  const isToday = day === toCalendarDay(now);
  const labelParts = [
    formatInstant(getStartOfDay(day), LONG_DAY_FORMAT),
    isToday && t('common.today'),
    entries.length > 0 && t('tasks.count', { count: entries.length }),
    hasOverdueTask && t('tasks.states.overdue'),
  ];
  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect(day)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant={isToday ? 'strong' : 'body'}
        color={isSelected ? 'paper' : 'ink'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatInstant(getStartOfDay(day), { day: 'numeric' })}
      </Text>
      {entries.length > 0 && (
        <View style={[styles.badge, hasOverdueTask && styles.overdueBadge]}>
          <Text variant="tab" color={hasOverdueTask ? 'redText' : 'ink'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {entries.length > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : entries.length}
            {hasOverdueTask && '!'}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function MonthCalendar(props: MonthCalendarProps) {
  const { t } = useTranslation();
  const { formatInstant, locale } = useFormatter();
  const styles = useStyles();
  const { selectedDay, now, onSelect } = props;
  const month = getStartOfDay(selectedDay);
  const monthName = formatInstant(month, { month: 'long', year: 'numeric' });
  const weeks = listWeeks(month, locale);
  const shiftMonth = (monthCount: number) => onSelect(toCalendarDay(addMonths(month, monthCount)));
  return (
    <Stack gap="none" style={styles.calendar}>
      <Row gap="none">
        <IconButton label={t('tasks.previousMonth')} icon={ChevronLeft} onPress={() => shiftMonth(-1)} />
        <Heading aria-live="polite" isCentered style={styles.monthName}>
          {monthName}
        </Heading>
        <IconButton label={t('tasks.nextMonth')} icon={ChevronRight} onPress={() => shiftMonth(1)} />
      </Row>
      <Row gap="none" aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="tab"
            color="muted"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatInstant(getStartOfDay(day), { weekday: 'short' })}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label={monthName}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((day) =>
              isSameMonth(getStartOfDay(day), month) ? (
                <DayCell key={day} day={day} {...props} />
              ) : (
                <View key={day} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
      {!isSameMonth(month, now) && (
        <Button variant="plain" label={t('common.today')} onPress={() => onSelect(toCalendarDay(now))} />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Seven targets of 48 need this much of the screen's padding on a phone that is 360 wide.
  calendar: { marginHorizontal: -SPACE.xs },
  monthName: { flex: 1, textTransform: 'capitalize' },
  weekdays: { paddingBottom: SPACE.xs },
  weekday: { flex: 1 },
  week: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.ink },
  selected: { backgroundColor: colors.ink },
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.accentTint,
  },
  overdueBadge: { backgroundColor: colors.redTint },
}));
