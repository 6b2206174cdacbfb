import { View } from 'react-native';
import { SCORE_NAMES, SCORE_VALUES } from '../../../domain/records/tables/visits';
import type { VisitAnswers } from '../../../domain/visits/visit-summary';
import { useTranslation } from '../../text/use-translation';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { describeAnswer } from './answers';

/** The scores that were checked, each as its word and a five-step meter. */
export function ScoreGrid({ answers }: { answers: VisitAnswers }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scores = SCORE_NAMES.flatMap((name) => (answers[name] === null ? [] : { name, score: answers[name] }));
  if (scores.length === 0) return null;
  return (
    <Row wraps gap="md">
      {scores.map(({ name, score }) => (
        <Stack key={name} gap="xs" style={styles.cell}>
          <View>
            <Text variant="caption" color="muted">
              {t(`visitTerms.names.${name}`)}
            </Text>
            <Text variant="strong">{describeAnswer(t, name, score)}</Text>
          </View>
          <Row gap="xs" aria-hidden>
            {SCORE_VALUES.map((step) => (
              <View key={step} style={[styles.step, step <= score && styles.filledStep]} />
            ))}
          </Row>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flexGrow: 1, minWidth: '45%' },
  step: { width: 20, height: 6, borderRadius: 3, backgroundColor: colors.line },
  filledStep: { backgroundColor: colors.link },
}));
