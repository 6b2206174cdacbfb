import type { Apiary } from '../../../domain/records/registry';
import { useTranslation } from '../../text/use-translation';
import { Chip } from '../../ui/chip';
import { FieldFrame } from '../../ui/form/field-frame';
import { Row } from '../../ui/layout';

interface ApiaryChecklistProps {
  apiaries: Apiary[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function ApiaryChecklist({ apiaries, selectedIds, onChange }: ApiaryChecklistProps) {
  const { t } = useTranslation();
  const areAllSelected = selectedIds.length === apiaries.length;
  const toggleApiary = (id: string) =>
    onChange(selectedIds.includes(id) ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id]);
  return (
    <FieldFrame
      label={t('sharing.form.apiaries')}
      error={selectedIds.length === 0 ? t('sharing.form.noApiary') : undefined}
    >
      <Row wraps role="group" aria-label={t('sharing.form.apiaries')}>
        <Chip
          role="checkbox"
          label={t('sharing.form.allApiaries')}
          isSelected={areAllSelected}
          onPress={() => onChange(areAllSelected ? [] : apiaries.map((apiary) => apiary.id))}
        />
        {apiaries.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleApiary(id)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
