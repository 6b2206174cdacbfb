import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { NameClash } from '../../../domain/hives/move-plan';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import type { ValidationIssue } from '../../../domain/records/declaration';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { TextBox } from '../../ui/form/text-box';
import { type FieldProps, useField } from '../../ui/form/use-field';
import { Stack } from '../../ui/layout';

const PAGE_SIZE = 10;

export interface RenameValues {
  /** By hive id. A hive without an entry takes the proposed name. */
  typedNames: Record<string, string>;
}

export function findClashIssues(clashes: readonly NameClash[]): ValidationIssue[] {
  return clashes.flatMap(({ issueCode }) => (issueCode ? { field: 'typedNames', code: issueCode } : []));
}

type NameClashFieldsProps<Values extends FieldValues> = Omit<
  FieldProps<Values, RenameValues['typedNames']>,
  'label'
> & {
  clashes: readonly NameClash[];
};

export function NameClashFields<Values extends FieldValues>({ clashes, ...fieldProps }: NameClashFieldsProps<Values>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const label = t('moves.clash', { count: clashes.length });
  const { value, setValue } = useField<Values, RenameValues['typedNames']>({ ...fieldProps, label });
  if (clashes.length === 0) return null;
  return (
    <Stack>
      <Banner tone="amber" message={label} />
      {clashes
        .filter(({ issueCode }, index) => index < visibleCount || issueCode)
        .map(({ hive, name, issueCode }) => (
          <TextBox
            key={hive.id}
            label={t('moves.newName', { name: hive.name })}
            error={issueCode ? t(`validation.${issueCode}`, { limit: MAX_NAME_LENGTH }) : undefined}
            autoCorrect={false}
            selectTextOnFocus
            value={name}
            onChangeText={(text) => setValue({ ...value, [hive.id]: text })}
          />
        ))}
      {clashes.length > visibleCount && (
        <Button
          variant="plain"
          icon={ChevronDown}
          label={t('common.more')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Stack>
  );
}
