import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import {
  type ColumnMapping,
  DEFAULT_SCORE_SCALE,
  FIELD_UNITS,
  type ImportKind,
  isScoreField,
  KIND_FIELDS,
  type ScoreScale,
  type TablePreview,
} from '../../../domain/imports/protocol';
import type { ScoreName } from '../../../domain/records/tables/visits';
import { joinDetails } from '../../../domain/strings';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { Checkbox } from '../../ui/checkbox';
import { ChipGroup, type ChoiceProps } from '../../ui/chip';
import { FieldFrame } from '../../ui/form/field-frame';
import { Select } from '../../ui/form/select-field';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { describeAnswer } from '../visits/answers';
import { getColumnTitle } from './review';

type PreviewColumn = TablePreview['columns'][number];

const SCALES: ScoreScale[] = [5, 3, 4, 10]
  .flatMap((max) => [1, 0].map((min) => ({ min, max })))
  .concat({ min: 0, max: 20 }, { min: 0, max: 100 });

export function ColumnRow({ column, onPress }: { column: PreviewColumn; onPress(): void }) {
  const { t } = useTranslation();
  const { field, scale, isInverted, unit, samples } = column;
  const details = [
    t(`importTerms.fields.${field}`),
    scale && t('imports.scaleRange', { ...scale }),
    isInverted && t('imports.inverted'),
    unit && t(`imports.units.${unit}`),
  ];
  return (
    <CardList>
      <ListRow title={getColumnTitle(t, column)} onPress={onPress}>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {samples.join(' · ')}
        </Text>
        <Badge
          tone={field === 'notes' || field === 'ignore' ? 'grey' : 'green'}
          icon={ArrowRight}
          label={joinDetails(details)}
        />
      </ListRow>
    </CardList>
  );
}

function LabelledChips<Value>(props: ChoiceProps<Value>) {
  return (
    <FieldFrame label={props.label}>
      <ChipGroup {...props} />
    </FieldFrame>
  );
}

function ScoreFields({
  name,
  mapping,
  onChange,
}: {
  name: ScoreName;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}) {
  const { t } = useTranslation();
  const { scale: { min, max } = DEFAULT_SCORE_SCALE, isInverted = false } = mapping;
  const getWord = (isHighest: boolean) => describeAnswer(t, name, isHighest ? 5 : 1);
  return (
    <>
      <LabelledChips
        label={t('imports.scale')}
        choices={SCALES.map((value) => ({
          value: `${value.min}-${value.max}`,
          label: t('imports.scaleRange', { ...value }),
        }))}
        value={`${min}-${max}`}
        onChange={(key) => onChange({ ...mapping, scale: SCALES.find((scale) => `${scale.min}-${scale.max}` === key) })}
      />
      <Checkbox
        label={t('imports.invert')}
        hint={`${min} = ${getWord(isInverted)} · ${max} = ${getWord(!isInverted)}`}
        isChecked={isInverted}
        onChange={(isChecked) => onChange({ ...mapping, isInverted: isChecked })}
      />
    </>
  );
}

interface ColumnSheetProps {
  column: PreviewColumn;
  kind: ImportKind;
  onSave(mapping: ColumnMapping): void;
  onClose(): void;
}

export function ColumnSheet({ column, kind, onSave, onClose }: ColumnSheetProps) {
  const { t } = useTranslation();
  const { field, scale, isInverted = false, unit } = column;
  const [mapping, setMapping] = useState<ColumnMapping>({ field, scale, isInverted, unit });
  const units = FIELD_UNITS[mapping.field];

  function saveMapping(): void {
    onSave(mapping);
    onClose();
  }

  return (
    <Sheet title={getColumnTitle(t, column)} onClose={onClose}>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {column.samples.join(' · ')}
      </Text>
      <Select
        label={t('imports.goesTo')}
        choices={KIND_FIELDS[kind].map((value) => ({ value, label: t(`importTerms.fields.${value}`) }))}
        value={mapping.field}
        onChange={(value) => setMapping({ ...mapping, field: value })}
      />
      {isScoreField(mapping.field) && <ScoreFields name={mapping.field} mapping={mapping} onChange={setMapping} />}
      {units && (
        <Select
          label={t('importTerms.fields.doseUnit')}
          choices={units.map((value) => ({ value, label: t(`imports.units.${value}`) }))}
          value={mapping.unit ?? null}
          onChange={(value) => setMapping({ ...mapping, unit: value })}
        />
      )}
      <Button variant="primary" label={t('imports.apply')} onPress={saveMapping} />
    </Sheet>
  );
}
