import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from '../../text/use-translation';
import { useFormatter } from '../../ui/formatter';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { RoundStep } from './round-step';

type Note = NonNullable<RoundStep['lastNote']>;

export function NoteText({ note, numberOfLines }: { note: Note; numberOfLines?: number }) {
  const { formatRelativeDate } = useFormatter();
  return (
    <Text variant="caption" numberOfLines={numberOfLines}>
      <Text variant="label">{formatRelativeDate(note.at)} · </Text>
      {note.notes}
    </Text>
  );
}

/** Shows the start of `note`, and opens the rest of the visit's fields. */
export function NoteStrip({ note, onPress }: { note: Note | null; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('rounds.details');
  return (
    <Touchable
      role="button"
      aria-label={note ? t('common.labelledValue', { label, value: note.notes }) : label}
      onPress={onPress}
      style={styles.strip}
    >
      {note ? <NoteText note={note} numberOfLines={2} /> : <Text variant="label">{label}</Text>}
      <Icon glyph={NotebookPen} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.accentTint,
  },
}));
