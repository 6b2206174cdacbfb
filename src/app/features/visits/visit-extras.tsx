import type { TFunction } from 'i18next';
import type { Visit } from '../../../domain/records/registry';
import { DISEASE_SIGNS } from '../../../domain/records/tables/visits';
import { useTranslation } from '../../text/use-translation';
import type { Tone } from '../../ui/banner';
import { Chip } from '../../ui/chip';
import { FieldFrame } from '../../ui/form/field-frame';
import { Select } from '../../ui/form/select-field';
import { Row, Stack } from '../../ui/layout';

export type VisitExtraFields = Pick<Visit, 'eggsSeen' | 'supersChange' | 'diseaseSigns' | 'hornetsSeen'>;

interface VisitExtrasProps {
  value: VisitExtraFields;
  onChange(changes: Partial<VisitExtraFields>): void;
}

const SUPER_COUNT_CHOICES = [1, 2, 3, 4].map((value) => ({ value, label: String(value) }));

function DiseaseSignChips({ value: { diseaseSigns }, onChange }: VisitExtrasProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('visitExtras.diseaseSigns')}>
      <Row wraps role="group" aria-label={t('visitExtras.diseaseSigns')}>
        {DISEASE_SIGNS.map((sign) => {
          const isSelected = diseaseSigns.includes(sign);
          const toggledSigns = isSelected ? diseaseSigns.filter((other) => other !== sign) : [...diseaseSigns, sign];
          return (
            <Chip
              key={sign}
              role="checkbox"
              label={t(`healthTerms.diseaseSigns.${sign}`)}
              isSelected={isSelected}
              onPress={() => onChange({ diseaseSigns: toggledSigns })}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}

/** The optional observations of a visit. Pressing a selected chip returns its field to "not checked". */
export function VisitExtras({ value, onChange }: VisitExtrasProps) {
  const { t } = useTranslation();
  const { eggsSeen, diseaseSigns, hornetsSeen } = value;
  const supersChange = value.supersChange ?? 0;
  const hasDisease = diseaseSigns.length > 0;
  const chips: {
    label: string;
    isSelected: boolean;
    selected: Partial<VisitExtraFields>;
    cleared: Partial<VisitExtraFields>;
  }[] = [
    {
      label: t('visitExtras.eggsSeen'),
      isSelected: eggsSeen === true,
      selected: { eggsSeen: true },
      cleared: { eggsSeen: null },
    },
    {
      label: t('visitExtras.noEggs'),
      isSelected: eggsSeen === false,
      selected: { eggsSeen: false },
      cleared: { eggsSeen: null },
    },
    {
      label: t('visitExtras.hornets'),
      isSelected: hornetsSeen === true,
      selected: { hornetsSeen: true },
      cleared: { hornetsSeen: null },
    },
    {
      label: t('visitExtras.supersAdded', { count: 1 }),
      isSelected: supersChange > 0,
      selected: { supersChange: 1 },
      cleared: { supersChange: null },
    },
    {
      label: t('visitExtras.supersRemoved', { count: 1 }),
      isSelected: supersChange < 0,
      selected: { supersChange: -1 },
      cleared: { supersChange: null },
    },
    {
      label: t('visitExtras.disease'),
      isSelected: hasDisease,
      selected: { diseaseSigns: ['other'] },
      cleared: { diseaseSigns: [] },
    },
  ];

  /** The disease chip alone records `other`, which the first named sign replaces. */
  function changeSigns({ diseaseSigns: signs = [] }: Partial<VisitExtraFields>): void {
    const hadNamedSign = diseaseSigns.some((sign) => sign !== 'other');
    onChange({ diseaseSigns: hadNamedSign ? signs : signs.filter((sign) => sign !== 'other') });
  }

  return (
    <Stack>
      <FieldFrame label={t('visitExtras.title')}>
        <Row wraps role="group" aria-label={t('visitExtras.title')}>
          {chips.map(({ label, isSelected, selected, cleared }) => (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? cleared : selected)}
            />
          ))}
        </Row>
      </FieldFrame>
      {supersChange !== 0 && (
        <Select
          label={t('visitExtras.superCount')}
          choices={SUPER_COUNT_CHOICES}
          value={Math.abs(supersChange)}
          onChange={(count) => onChange({ supersChange: count * Math.sign(supersChange) })}
        />
      )}
      {hasDisease && <DiseaseSignChips value={value} onChange={changeSigns} />}
    </Stack>
  );
}

export function listExtraBadges(t: TFunction, { eggsSeen, supersChange, diseaseSigns, hornetsSeen }: VisitExtraFields) {
  const badges: { label: string; tone: Tone }[] = diseaseSigns.map((sign) => ({
    label: t(sign === 'other' ? 'visitExtras.disease' : `healthTerms.diseaseSigns.${sign}`),
    tone: 'red',
  }));
  if (hornetsSeen) badges.push({ label: t('visitExtras.hornets'), tone: 'amber' });
  if (eggsSeen !== null)
    badges.push(
      eggsSeen ? { label: t('visitExtras.eggsSeen'), tone: 'green' } : { label: t('visitExtras.noEggs'), tone: 'grey' },
    );
  if (supersChange) {
    const label = t(supersChange > 0 ? 'visitExtras.supersAdded' : 'visitExtras.supersRemoved', {
      count: Math.abs(supersChange),
    });
    badges.push({ label, tone: 'grey' });
  }
  return badges;
}
