import { CommonActions } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useContext } from 'react';
import type { CalendarDay } from '../../../domain/calendar-day';
import type { RecordOf } from '../../../domain/records/registry';
import { useTranslation } from '../../text/use-translation';
import { useFormatter } from '../../ui/formatter';
import type { Glyph } from '../../ui/icon';
import { FormRoutesContext, useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import type { TimelineContext } from './timeline-card';
import { TimelineCard } from './timeline-card';

type DatedTable = 'treatments' | 'varroa_counts' | 'feedings' | 'colony_events';

interface RecordCardProps<Table extends DatedTable> {
  table: Table;
  record: RecordOf<Table> & { notes: string };
  day: CalendarDay;
  icon: Glyph;
  /** Defaults to the name of the record type. */
  title?: string;
  context: TimelineContext;
}

/** The timeline card of a record that has a day and notes, and that the form of its table edits. */
export function RecordCard<Table extends DatedTable>({
  table,
  record,
  day,
  icon,
  title,
  context,
  children,
}: PropsWithChildren<RecordCardProps<Table>>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formRoute = useContext(FormRoutesContext).get(table);
  const date = useFormatter().formatDay(day);
  const tableName: DatedTable = table;
  const cardTitle = title ?? t(`recordTypes.${tableName}`);

  return (
    <TimelineCard
      icon={icon}
      title={cardTitle}
      details={[date, context.getAuthorName(record)]}
      editAction={
        formRoute !== undefined &&
        context.access.canEdit<Table>(table, record) && {
          label: t('health.editRecord', { title: cardTitle, date }),
          onPress: () => navigation.dispatch(CommonActions.navigate(formRoute, { id: record.id })),
        }
      }
    >
      {children}
      {record.notes ? <Text selectable>{record.notes}</Text> : null}
    </TimelineCard>
  );
}
