import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo } from 'react';
import { getMeanHiveGrams, groupByHoneyType, type SeasonGroup } from '../../../../domain/harvests/register';
import { sumGrams } from '../../../../domain/harvests/yields';
import { joinDetails } from '../../../../domain/strings';
import { useTranslation } from '../../../text/use-translation';
import { Badge } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { BarRow } from '../../../ui/chart/bar-row';
import { Stack } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { useHoneyFormatter } from '../use-honey-formatter';
import { filterSeasons, listHarvests, type SeasonFilter } from './register-data';

/** The register below the card lists every type. */
const MAX_TYPE_BARS = 8;

function ComparisonBadge({ grams, previous }: { grams: number; previous: SeasonGroup }) {
  const { t } = useTranslation();
  const { formatGrams } = useHoneyFormatter();
  const percent = Math.round((grams / previous.grams - 1) * 100);
  return (
    <Badge
      tone={percent > 0 ? 'green' : 'grey'}
      icon={percent < 0 ? TrendingDown : TrendingUp}
      label={t('harvests.comparison', {
        change: `${percent < 0 ? '−' : '+'}${Math.abs(percent)}`,
        season: previous.season,
        weight: formatGrams(previous.grams),
      })}
    />
  );
}

export const SeasonCard = memo(function SeasonCard({
  seasons,
  filter,
}: {
  seasons: SeasonGroup[];
  filter: SeasonFilter;
}) {
  const { t } = useTranslation();
  const { formatGrams, formatLitres, formatHoneyType } = useHoneyFormatter();
  const selectedSeasons = filterSeasons(seasons, filter);
  const harvests = listHarvests(selectedSeasons);
  const honeyTypes = groupByHoneyType(harvests).slice(0, MAX_TYPE_BARS);
  const [heaviestType] = honeyTypes;
  if (!heaviestType) return null;

  const grams = sumGrams(harvests);
  const meanGrams = getMeanHiveGrams(selectedSeasons);
  const meanKey = filter === 'all' ? 'harvests.perHiveAndSeason' : 'harvests.perHive';
  const previous = seasons.find(({ season }) => season + 1 === filter);
  return (
    <Card>
      <Stack gap="xs">
        <Heading variant="label" color="muted">
          {filter === 'all' ? t('harvests.allSeasons') : t('harvests.seasonTotal', { season: filter })}
        </Heading>
        <Text variant="display" maxFontSizeMultiplier={1.3}>
          {formatGrams(grams)}
        </Text>
        <Text color="muted">
          {joinDetails([meanGrams !== null && t(meanKey, { weight: formatGrams(meanGrams) }), formatLitres(grams)])}
        </Text>
      </Stack>
      {previous && <ComparisonBadge grams={grams} previous={previous} />}
      {honeyTypes.map((group) => (
        <BarRow
          key={group.honeyType}
          label={formatHoneyType(group.honeyType)}
          value={formatGrams(group.grams)}
          fraction={group.grams / heaviestType.grams}
        />
      ))}
    </Card>
  );
});
