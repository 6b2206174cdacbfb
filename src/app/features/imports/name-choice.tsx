import { useState } from 'react';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { compareNames, foldText } from '../../../domain/strings';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { TextBox } from '../../ui/form/text-box';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import type { Review } from './review';

const MAX_SUGGESTIONS = 12;

type NameField = 'hive' | 'apiary';

async function listOwnNames(reader: Reader, field: NameField): Promise<string[]> {
  const records = await reader.listRecords(field === 'hive' ? 'hives' : 'apiaries', { ownerId: reader.userId });
  return [...new Set(records.map(({ name }) => name))].sort(compareNames);
}

function NameForm({
  field,
  initialName,
  onSave,
}: {
  field: NameField;
  initialName: string;
  onSave(name: string): void;
}) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const suggestions = (useStoreQuery(listOwnNames, field) ?? []).filter((ownName) =>
    foldText(ownName).includes(foldText(name)),
  );
  return (
    <>
      <TextBox
        label={t('common.name')}
        hint={t('imports.nameHint')}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setName}
        onSubmitEditing={() => onSave(name)}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          label={t('common.shortcuts')}
          choices={suggestions.slice(0, MAX_SUGGESTIONS).map((value) => ({ value, label: value }))}
          value={name}
          onChange={onSave}
        />
      )}
      <Button variant="primary" label={t('imports.apply')} onPress={() => onSave(name)} />
    </>
  );
}

/** Names the hive or the apiary of a file that has no column for it. */
export function NameChoice({ field, review: { choices, updateChoices } }: { field: NameField; review: Review }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const choiceName = `${field}Name` as const;
  const title = t(`imports.${choiceName}`);

  function saveName(name: string): void {
    updateChoices({ [choiceName]: name.trim() || undefined });
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={choices[choiceName] ?? t(`imports.${choiceName}Unset`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <NameForm field={field} initialName={choices[choiceName] ?? ''} onSave={saveName} />
        </Sheet>
      )}
    </>
  );
}
