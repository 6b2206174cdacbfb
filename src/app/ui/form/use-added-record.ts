import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Lets a form select the record that the user adds from it. Call the returned function before opening that record's
 * form: `onAdded` then receives the next new id in the live list `records`.
 */
export function useAddedRecord(records: readonly { id: string }[], onAdded: (id: string) => void): () => void {
  const [knownIds, setKnownIds] = useState<ReadonlySet<string>>();
  const addedId = knownIds && records.find((record) => !knownIds.has(record.id))?.id;
  const reportAddedId = useEffectEvent(onAdded);

  useEffect(() => {
    if (!addedId) return;
    setKnownIds(undefined);
    reportAddedId(addedId);
  }, [addedId]);

  return () => setKnownIds(new Set(records.map((record) => record.id)));
}
