import { indexById } from '../../../domain/collections';
import type { Round } from '../../../domain/rounds/round';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { useAppNavigation } from '../../ui/navigation';
import { Heading, Text } from '../../ui/text';
import { countProgress, listOpenRounds, listRoundEntries } from './stored-rounds';

interface NamedRound {
  round: Round;
  apiaryName: string | undefined;
}

async function listNamedRounds(reader: Reader): Promise<NamedRound[]> {
  const apiariesById = indexById(await reader.listRecords('apiaries'));
  const rounds = await listOpenRounds(reader, [...apiariesById.keys()]);
  return rounds.map((round) => ({ round, apiaryName: apiariesById.get(round.apiaryId)?.name }));
}

function OpenRoundCard({ round, apiaryName }: NamedRound) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entries = useStoreQuery(listRoundEntries, round) ?? [];
  if (entries.length === 0) return null;
  return (
    <Card>
      <Stack gap="none">
        <Heading>{t('rounds.titleAt', { name: apiaryName })}</Heading>
        <Text color="muted">{t('rounds.progress', countProgress(entries))}</Text>
      </Stack>
      <Button
        variant="primary"
        label={t('rounds.resume')}
        onPress={() => navigation.navigate('Round', { apiaryId: round.apiaryId })}
      />
    </Card>
  );
}

export function OpenRoundsSection() {
  const namedRounds = useStoreQuery(listNamedRounds) ?? [];
  return namedRounds.map((namedRound) => <OpenRoundCard key={namedRound.round.apiaryId} {...namedRound} />);
}
