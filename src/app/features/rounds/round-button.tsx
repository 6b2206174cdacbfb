import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { useAppNavigation } from '../../ui/navigation';
import { listOpenRounds } from './stored-rounds';

async function hasOpenRound(reader: Reader, apiaryId: string): Promise<boolean> {
  return (await listOpenRounds(reader, [apiaryId])).length > 0;
}

export function RoundButton({ apiaryId }: { apiaryId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOpen = useStoreQuery(hasOpenRound, apiaryId);
  return (
    <Button
      variant="primary"
      fills
      label={t(isOpen ? 'rounds.resume' : 'rounds.start')}
      onPress={() => navigation.navigate('Round', { apiaryId })}
    />
  );
}
