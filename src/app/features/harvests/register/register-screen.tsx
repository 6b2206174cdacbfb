import Droplet from 'lucide-react-native/icons/droplet';
import Flower from 'lucide-react-native/icons/flower-2';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useStoreQuery } from '../../../data/use-store-query';
import { useTranslation } from '../../../text/use-translation';
import { Button, IconButton } from '../../../ui/button';
import { ChipGroup } from '../../../ui/chip';
import { EmptyState } from '../../../ui/empty-state';
import { ListScreen } from '../../../ui/list-screen';
import { useAppNavigation } from '../../../ui/navigation';
import { FallbackScreen, Screen } from '../../../ui/screen';
import { TabStrip } from '../../../ui/tab-strip';
import { useIsWideLayout } from '../../../ui/theme';
import { RegisterLinks, RegistersMenu } from '../../registers/registers-menu';
import { useHoneyFormatter } from '../use-honey-formatter';
import { ExportButton } from './export-button';
import { loadRegister, type Register, type SeasonFilter } from './register-data';
import { listAvailableViews, REGISTER_VIEWS, type RegisterView } from './register-items';
import { RegisterRow } from './register-row';
import { SeasonCard } from './season-card';

interface SeasonChipsProps {
  seasons: number[];
  filter: SeasonFilter;
  onChange(filter: SeasonFilter): void;
}

/** One line that scrolls sideways on a phone, so that ten seasons do not push the total off the screen. */
function SeasonChips({ seasons, filter, onChange }: SeasonChipsProps) {
  const { t } = useTranslation();
  const chips = (
    <ChipGroup<SeasonFilter>
      label={t('harvestTerms.columns.season')}
      choices={[
        ...seasons.map((value) => ({ value, label: String(value) })),
        { value: 'all', label: t('harvests.allSeasons') },
      ]}
      value={filter}
      onChange={onChange}
    />
  );
  return useIsWideLayout() ? chips : <ScrollView horizontal>{chips}</ScrollView>;
}

function RegisterContent({ register }: { register: Register }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useHoneyFormatter();
  const isWide = useIsWideLayout();
  const FlowsButton = isWide ? Button : IconButton;
  const [chosenFilter, setChosenFilter] = useState<SeasonFilter>();
  const [chosenView, setChosenView] = useState<RegisterView>();
  const { ownSeasons, sharedSeasons, canAddHarvest } = register;
  const seasons = [...new Set([...ownSeasons, ...sharedSeasons].map(({ season }) => season))].sort(
    (left, right) => right - left,
  );
  // A choice lapses when its last harvest is deleted.
  const filter = [...seasons, 'all' as const].find((value) => value === chosenFilter) ?? seasons[0] ?? 'all';
  const views = listAvailableViews(register, filter);
  const view = views.find((name) => name === chosenView) ?? views[0] ?? 'entries';
  const items = useMemo(
    () => REGISTER_VIEWS[view]({ register, filter, t, formatter }),
    [view, register, filter, t, formatter],
  );

  const frameProps = {
    title: t('harvests.title'),
    subtitle: t('harvests.subtitle'),
    actions: (
      <>
        <FlowsButton
          label={t('harvests.flows.title')}
          icon={Flower}
          onPress={() => navigation.navigate('HoneyFlows')}
        />
        <ExportButton register={register} filter={filter} />
        <RegistersMenu />
      </>
    ),
    footer: canAddHarvest && (
      <Button
        variant="primary"
        icon={Plus}
        label={t('harvests.add')}
        onPress={() => navigation.navigate('HarvestForm')}
      />
    ),
  };

  if (seasons.length === 0) {
    return (
      <Screen {...frameProps} width="wide">
        <EmptyState icon={Droplet} title={t('harvests.emptyTitle')} message={t('harvests.emptyMessage')}>
          {register.hivesById.size === 0 && (
            <Button
              label={t('harvests.addHiveFirst')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ListScreen
      {...frameProps}
      aside={
        <>
          {seasons.length > 1 && <SeasonChips seasons={seasons} filter={filter} onChange={setChosenFilter} />}
          <SeasonCard seasons={ownSeasons} filter={filter} />
          {isWide && <RegisterLinks />}
        </>
      }
      header={
        views.length > 1 && (
          <TabStrip<RegisterView>
            label={t('harvests.views.label')}
            choices={views.map((value) => ({ value, label: t(`harvests.views.${value}`) }))}
            value={view}
            onChange={setChosenView}
          />
        )
      }
      items={items}
      visibleItemCount={4}
      getKey={(item) => item.key}
      renderItem={(item) => <RegisterRow item={item} register={register} />}
    />
  );
}

export function RegisterScreen() {
  const register = useStoreQuery(loadRegister);
  return register ? <RegisterContent register={register} /> : <FallbackScreen result={register} />;
}
