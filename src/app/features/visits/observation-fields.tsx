import { useWatch } from 'react-hook-form';
import { toCalendarDay } from '../../../domain/calendar-day';
import type { SuggestionKind } from '../../../domain/health/suggestions';
import { ID_LENGTH } from '../../../domain/id';
import { useAccount } from '../../data/contexts';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Checkbox } from '../../ui/checkbox';
import { FieldFrame } from '../../ui/form/field-frame';
import { setFormValues } from '../../ui/form/set-form-values';
import { listOpenSuggestions } from '../suggestions/queries';
import { useSuggestionText } from '../suggestions/use-suggestion-text';
import type { VisitForm } from './use-visit-form';
import { VisitExtras } from './visit-extras';

export function ExtraFields({ form }: { form: VisitForm }) {
  const [eggsSeen, supersChange, diseaseSigns, hornetsSeen] = useWatch({
    control: form.control,
    name: ['eggsSeen', 'supersChange', 'diseaseSigns', 'hornetsSeen'],
  });
  return (
    <VisitExtras
      value={{ eggsSeen, supersChange, diseaseSigns, hornetsSeen }}
      onChange={(changes) => setFormValues(form, changes)}
    />
  );
}

/** Stands for the id that a new visit gets when it is saved. */
const UNSAVED_VISIT_ID = 'a'.repeat(ID_LENGTH);

/** What the answers so far call for. A checked suggestion becomes a task when the visit is saved. */
export function SuggestionFields({
  form,
  visitId = UNSAVED_VISIT_ID,
}: {
  form: VisitForm;
  visitId: string | undefined;
}) {
  const { t } = useTranslation();
  const { notifications } = useAccount();
  const getText = useSuggestionText();
  const [hiveId, at, swarming, queenSeen, eggsSeen, reserves, acceptedKinds] = useWatch({
    control: form.control,
    name: ['hiveId', 'at', 'swarming', 'queenSeen', 'eggsSeen', 'reserves', 'acceptedSuggestionKinds'],
  });
  const visit = { id: visitId, at, swarming, queenSeen, eggsSeen, reserves };
  const suggestions = useStoreQuery(listOpenSuggestions, hiveId, toCalendarDay(Date.now()), visit);
  if (!suggestions?.length) return null;

  function setAccepted(kind: SuggestionKind, isAccepted: boolean): void {
    if (isAccepted) void notifications.requestPermission();
    form.setValue(
      'acceptedSuggestionKinds',
      isAccepted ? [...acceptedKinds, kind] : acceptedKinds.filter((other) => other !== kind),
    );
  }

  return (
    <FieldFrame label={t('suggestions.title')}>
      {suggestions.map((suggestion) => {
        const { title, reason, dueDate } = getText(suggestion);
        return (
          <Checkbox
            key={suggestion.kind}
            label={`${title} · ${dueDate}`}
            hint={reason}
            isChecked={acceptedKinds.includes(suggestion.kind)}
            onChange={(isChecked) => setAccepted(suggestion.kind, isChecked)}
          />
        );
      })}
    </FieldFrame>
  );
}
