import { IMPORT_KINDS, type ImportPreview, type SampleRecord } from '../../../domain/imports/protocol';
import { SCORE_NAMES, SCORE_VALUES } from '../../../domain/records/tables/visits';
import { joinDetails } from '../../../domain/strings';
import { useTranslation } from '../../text/use-translation';
import { Badge, Banner } from '../../ui/banner';
import { Card, CardList } from '../../ui/card';
import { useFormatter } from '../../ui/formatter';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Heading, Text } from '../../ui/text';
import { useHoneyFormatter } from '../harvests/use-honey-formatter';
import { describeAnswer } from '../visits/answers';
import { ProblemsBanner } from './problems';

const COUNTED_NAMES = [...IMPORT_KINDS, 'photos'] as const;
const APP_NAMES = {
  beep: 'BEEP',
  hivePal: 'Hive-Pal',
  btree: 'b.tree',
  broodMinder: 'BroodMinder',
  hivelog: 'Hivelog',
};

function SampleRow({ sample: { hiveNames, day, fields } }: { sample: SampleRecord }) {
  const { t } = useTranslation();
  const { formatDay, formatWeight, formatTemperature } = useFormatter();
  const { formatHoneyType } = useHoneyFormatter();
  const scores = SCORE_NAMES.map((name) => {
    const score = SCORE_VALUES.find((value) => value === fields[name]);
    return (
      score &&
      t('common.labelledValue', { label: t(`visitTerms.names.${name}`), value: describeAnswer(t, name, score) })
    );
  });
  const details = [
    ...scores,
    typeof fields.weightKg === 'number' && formatWeight(fields.weightKg, 2),
    ...[fields.tempInC, fields.tempOutC].map((celsius) => typeof celsius === 'number' && formatTemperature(celsius)),
    typeof fields.honeyType === 'string' && formatHoneyType(fields.honeyType),
    fields.product,
  ];
  return (
    <ListRow title={joinDetails([hiveNames.join(', '), day && formatDay(day)])} subtitle={joinDetails(details)}>
      {fields.notes ? (
        <Text variant="caption" numberOfLines={2}>
          {String(fields.notes).replace(/\n/g, ' · ')}
        </Text>
      ) : null}
    </ListRow>
  );
}

export function PreviewCard({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { source, counts, hiveCount, newHiveCount, newHiveNames, summarizedCount, from, to, samples } = preview;
  const sumCounts = (values: (number | undefined)[]) => values.reduce<number>((sum, count = 0) => sum + count, 0);
  const otherCount = sumCounts(Object.values(counts)) - sumCounts(COUNTED_NAMES.map((name) => counts[name]));
  const countLabels = [
    ...COUNTED_NAMES.map((name) => counts[name] && t(`imports.counts.${name}`, { count: counts[name] })),
    otherCount && t('imports.counts.other', { count: otherCount }),
  ];
  const knownHiveCount = source === 'hivelog' ? 0 : hiveCount - newHiveCount;
  const names = newHiveNames.join(', ') + (newHiveCount > newHiveNames.length ? '…' : '');
  return (
    <Stack>
      <Card>
        {source !== 'spreadsheet' && (
          <Badge tone="green" label={t('imports.recognized', { appName: APP_NAMES[source] })} />
        )}
        <Stack gap="xs">
          <Heading>{countLabels.filter(Boolean).join(', ') || t('imports.nothing')}</Heading>
          {from && to ? (
            <Text color="muted">{from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`}</Text>
          ) : null}
          {knownHiveCount > 0 && <Text variant="caption">{t('imports.knownHives', { count: knownHiveCount })}</Text>}
          {newHiveCount > 0 && <Text variant="caption">{t('imports.newHives', { count: newHiveCount, names })}</Text>}
        </Stack>
      </Card>
      {summarizedCount > 0 && <Banner message={t('imports.summarized', { count: summarizedCount })} />}
      <ProblemsBanner problemCount={preview.problemCount} problems={preview.problems} />
      {samples.length > 0 && (
        <CardList>
          {samples.map((sample, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: samples have no id, and their rows hold no state.
            <SampleRow key={index} sample={sample} />
          ))}
        </CardList>
      )}
    </Stack>
  );
}
