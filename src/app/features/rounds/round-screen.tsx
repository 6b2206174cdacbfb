import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import type { Round } from '../../../domain/rounds/round';
import { useDevice } from '../../data/contexts';
import type { Reader } from '../../data/reader';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useStableIds } from '../../ui/form/use-stable-ids';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { useSaveEdits } from '../../ui/use-save-edits';
import { RoundSummary } from './round-summary';
import { RoundVisit } from './round-visit';
import { listOpenRounds, listRoundEntries, putRound } from './stored-rounds';

/** A new round is stored at its first input, so that a look at this screen leaves nothing to resume. */
async function loadRound(reader: Reader, apiaryId: string, nextRoundTaskId: string): Promise<Round | null> {
  const emptyRound = { apiaryId, nextRoundTaskId, startedAt: Date.now(), visitIdsByHiveId: {} };
  const [[openRound], [firstEntry]] = await Promise.all([
    listOpenRounds(reader, [apiaryId]),
    listRoundEntries(reader, emptyRound),
  ]);
  return firstEntry ? (openRound ?? { ...emptyRound, currentHiveId: firstEntry.hive.id }) : null;
}

function ActiveRound({ initialRound }: { initialRound: Round }) {
  const saveEdits = useSaveEdits();
  const [round, setRound] = useState(initialRound);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  useFocusEffect(useDevice().keepScreenAwake);

  async function selectHive(currentHiveId: string | null): Promise<void> {
    const nextRound = { ...round, currentHiveId };
    setRound(nextRound);
    setIsSummaryOpen(false);
    await saveEdits([], {}, (batch) => putRound(batch, nextRound));
  }

  if (isSummaryOpen || round.currentHiveId === null) return <RoundSummary round={round} onSelectHive={selectHive} />;
  return (
    <RoundVisit
      round={round}
      onSaved={setRound}
      onSelectHive={selectHive}
      onOpenSummary={() => setIsSummaryOpen(true)}
    />
  );
}

export function RoundScreen({ route }: ScreenProps<'Round'>) {
  const getStableId = useStableIds();
  const round = useStoreSnapshot(loadRound, route.params.apiaryId, getStableId('nextRoundTask'));
  return round ? <ActiveRound initialRound={round} /> : <FallbackScreen result={round} />;
}
