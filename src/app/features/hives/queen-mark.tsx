import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getQueenColor } from '../../../domain/hives/queen-color';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, QUEEN_MARK_COLORS } from '../../ui/theme';

export function QueenDot({ year }: { year: number }) {
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: QUEEN_MARK_COLORS[getQueenColor(year)] }]} />;
}

export function QueenMark({ year, isCompact }: { year: number; isCompact?: boolean }) {
  const { t } = useTranslation();
  const description = t('hives.queen', { year, color: t(`hiveTerms.queenColors.${getQueenColor(year)}`) });
  return (
    <Row gap="xs" accessible role="img" aria-label={description}>
      <QueenDot year={year} />
      <Text variant="caption" color="muted">
        {isCompact ? year : description}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1, borderColor: colors.outline },
}));
