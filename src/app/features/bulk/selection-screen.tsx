import type { ParseKeys } from 'i18next';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Milk from 'lucide-react-native/icons/milk';
import Pill from 'lucide-react-native/icons/pill';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { loadAccess } from '../../data/access';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { CardList, Section } from '../../ui/card';
import type { Glyph } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import type { ScreenProps } from '../../ui/navigation';
import { useAppNavigation } from '../../ui/navigation';
import { FallbackScreen, Screen } from '../../ui/screen';
import { HivePicker } from '../hives/picker/hive-picker';
import { canMoveHive } from '../moves/move-edits';
import { listRunningTreatments } from '../treatments/queries';
import type { HiveTarget } from './hive-target';
import { loadHiveTarget } from './hive-target';
import type { SelectionRouteName } from './use-open-on-hives';
import { useOpenOnHives } from './use-open-on-hives';

const SELECTION_ACTIONS: { routeName: SelectionRouteName; labelKey: ParseKeys; icon: Glyph }[] = [
  { routeName: 'TreatmentForm', labelKey: 'bulk.treat', icon: Pill },
  { routeName: 'TreatmentEndForm', labelKey: 'treatments.end', icon: CircleStop },
  { routeName: 'FeedingForm', labelKey: 'bulk.feed', icon: Milk },
  { routeName: 'MoveForm', labelKey: 'bulk.move', icon: Truck },
  { routeName: 'HiveTasksForm', labelKey: 'bulk.plan', icon: CalendarCheck },
];

/** Returns the ids of the eligible hives for the actions that do not apply to every hive. */
async function loadEligibleIds(reader: Reader): Promise<Partial<Record<SelectionRouteName, Set<string>>>> {
  const [hives, treatments, access] = await Promise.all([
    reader.listRecords('hives'),
    listRunningTreatments(reader),
    loadAccess(reader),
  ]);
  return {
    TreatmentEndForm: new Set(treatments.map(({ hiveId }) => hiveId)),
    MoveForm: new Set(hives.filter((hive) => canMoveHive(hive, access)).map(({ id }) => id)),
  };
}

function SelectionEditor({ target }: { target: HiveTarget }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openOnHives = useOpenOnHives();
  const eligibleIds = useStoreQuery(loadEligibleIds);
  const [hiveIds, setHiveIds] = useState(target.hiveIds);
  const actions = SELECTION_ACTIONS.filter(
    ({ routeName }) => eligibleIds && hiveIds.some((id) => eligibleIds[routeName]?.has(id) ?? true),
  );

  return (
    <Screen title={t('bulk.title')}>
      <HivePicker label={t('hivePicker.hives')} hives={target.hives} value={hiveIds} onChange={setHiveIds} />
      {hiveIds.length === 0 && <Banner message={t('bulk.chooseFirst')} />}
      {actions.length > 0 && (
        <Section title={t('bulk.actions', { count: hiveIds.length })}>
          <CardList>
            {actions.map(({ routeName, labelKey, icon }) => (
              <ListRow
                key={routeName}
                icon={icon}
                title={t(labelKey)}
                onPress={() => openOnHives(navigation, routeName, hiveIds)}
              />
            ))}
          </CardList>
        </Section>
      )}
    </Screen>
  );
}

export function SelectionScreen({ route }: ScreenProps<'HiveSelection'>) {
  const target = useStoreQuery(loadHiveTarget, { apiaryId: route.params?.apiaryId });
  return target ? <SelectionEditor target={target} /> : <FallbackScreen result={target} />;
}
