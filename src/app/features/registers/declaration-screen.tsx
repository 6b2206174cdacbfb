import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { type CalendarDay, isCalendarDay, toCalendarDay } from '../../../domain/calendar-day';
import { type ApiaryCensus, buildColonyCensus, type ColonyCensus } from '../../../domain/registers/colony-census';
import { loadHiveHistory } from '../../data/hive-history';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Badge, Banner } from '../../ui/banner';
import { Card, CardList } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { DayPicker } from '../../ui/form/date-field';
import { GroupHeading } from '../../ui/group-heading';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { DeclarationReminder } from './declaration-reminder';

/** Resolves to null while the user types the day. */
async function loadCensus(reader: Reader, day: CalendarDay | null): Promise<ColonyCensus | null> {
  if (!day || !isCalendarDay(day)) return null;
  const [history, ownApiaries] = await Promise.all([
    loadHiveHistory(reader),
    reader.listWithDeleted('apiaries', { ownerId: reader.userId }),
  ]);
  return buildColonyCensus(history, ownApiaries, day);
}

function CensusTotal({ colonyCount, nucleusCount, undatedCount }: ColonyCensus) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="none">
        <Text variant="display">{t('registers.declaration.colonyCount', { count: colonyCount })}</Text>
        {nucleusCount > 0 && <Text>{t('registers.declaration.nucleusCount', { count: nucleusCount })}</Text>}
      </Stack>
      {undatedCount > 0 && (
        <Banner tone="amber" message={t('registers.declaration.undated', { count: undatedCount })} />
      )}
      <Text variant="caption" color="muted">
        {t('registers.declaration.rule')}
      </Text>
    </Card>
  );
}

function ApiaryCensusRow({ apiary, colonyCount, nucleusCount }: ApiaryCensus) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const counts = [
    t('registers.declaration.colonyCount', { count: colonyCount }),
    nucleusCount > 0 && t('registers.declaration.nucleusCount', { count: nucleusCount }),
  ];
  const editApiary = apiary.deleted ? undefined : () => navigation.navigate('ApiaryForm', { id: apiary.id });
  return (
    <CardList>
      <ListRow title={apiary.name} subtitle={counts.filter(Boolean).join(', ')} onPress={editApiary}>
        {editApiary && !apiary.commune && (
          <Badge tone="amber" icon={MapPin} label={t('registers.declaration.addCommune')} />
        )}
      </ListRow>
    </CardList>
  );
}

export function DeclarationScreen() {
  const { t } = useTranslation();
  const [day, setDay] = useState<CalendarDay | null>(() => toCalendarDay(Date.now()));
  const census = useStoreQuery(loadCensus, day);
  return (
    <ListScreen
      title={t('registers.declaration.title')}
      aside={
        <>
          <DayPicker
            label={t('registers.declaration.day')}
            error={census === null ? t('validation.invalid') : undefined}
            day={day}
            shortcuts={[]}
            onChange={setDay}
          />
          {census && <CensusTotal {...census} />}
          <DeclarationReminder />
        </>
      }
      items={census?.communes.flatMap((commune) => [commune, ...commune.apiaries]) ?? []}
      getKey={(item) => ('apiary' in item ? item.apiary.id : `commune.${item.commune}`)}
      renderItem={(item) =>
        'apiary' in item ? (
          <ApiaryCensusRow {...item} />
        ) : (
          <GroupHeading
            title={item.commune || t('registers.declaration.noCommune')}
            summary={t('registers.declaration.colonyCount', { count: item.colonyCount })}
          />
        )
      }
      emptyState={
        census && (
          <EmptyState
            icon={Landmark}
            title={t('registers.declaration.emptyTitle')}
            message={t('registers.declaration.emptyMessage')}
          />
        )
      }
    />
  );
}
