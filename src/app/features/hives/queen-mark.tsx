import { View } from 'react-native';
import { getQueenColor } from '../../../domain/hives/queen-color';
import type { Hive } from '../../../domain/records/registry';
import { useTranslation } from '../../text/use-translation';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, QUEEN_MARK_COLORS } from '../../ui/theme';

export function MarkDot({ mark }: { mark: NonNullable<Hive['queenMark']> }) {
  const styles = useStyles();
  return mark !== 'unmarked' && <View style={[styles.dot, { backgroundColor: QUEEN_MARK_COLORS[mark] }]} />;
}

export function QueenDot({ year }: { year: number }) {
  return <MarkDot mark={getQueenColor(year)} />;
}

interface QueenMarkProps {
  year: number;
  /** Without it, the queen wears the colour of `year`. */
  mark?: Hive['queenMark'];
  isCompact?: boolean;
}

export function QueenMark({ year, mark: storedMark, isCompact }: QueenMarkProps) {
  const { t } = useTranslation();
  const mark = storedMark ?? getQueenColor(year);
  const color = t(mark === 'unmarked' ? 'colonies.unmarked' : `hiveTerms.queenColors.${mark}`);
  const description = t('hives.queen', { year, color });
  return (
    <Row gap="xs" accessible role="img" aria-label={description} style={{ flexShrink: 1 }}>
      <MarkDot mark={mark} />
      <Text variant="caption" color="muted">
        {isCompact ? year : description}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1, borderColor: colors.outline },
}));
