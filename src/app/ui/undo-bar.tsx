import { createContext, useContext } from 'react';
import { useObservableValue } from '../data/contexts';
import { ObservableValue } from '../data/observable-value';
import { useTranslation } from '../text/use-translation';
import { Button } from './button';
import { Row, Stack } from './layout';
import type { AppNavigation } from './navigation';
import { useAppNavigation } from './navigation';
import { Text } from './text';
import { CONTENT_MAX_WIDTH, createThemedStyles, SPACE } from './theme';
import { useAnnouncement } from './use-announcement';

/** A screen that usually follows a save. The bar opens it, because the screen that saved may be gone. */
export interface NextStep {
  label: string;
  openScreen(navigation: AppNavigation): void;
}

export interface UndoOffer {
  nextStep?: NextStep;
  message: string;
  undoAction(): void;
}

export const UndoOfferContext = createContext(new ObservableValue<UndoOffer | null>(null));

export const UndoBarHiddenContext = createContext(false);

/** Part of the screen's frame, so that it follows the user back from a form and never covers a control. */
export function UndoBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const undoOffer = useContext(UndoOfferContext);
  const offer = useObservableValue(undoOffer);
  const isHidden = useContext(UndoBarHiddenContext);
  useAnnouncement(offer?.message);
  if (!offer || isHidden) return null;
  const { nextStep } = offer;

  function openNextStep(): void {
    undoOffer.setValue(null);
    nextStep?.openScreen(navigation);
  }

  return (
    <Row style={styles.bar}>
      <Stack gap="sm" role="status" aria-live="polite" fills style={styles.content}>
        <Row>
          <Text color="paper" maxFontSizeMultiplier={1.3} style={styles.message}>
            {offer.message}
          </Text>
          <Button label={t('common.undo')} onPress={offer.undoAction} />
        </Row>
        {nextStep && <Button variant="tinted" label={nextStep.label} onPress={openNextStep} />}
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { justifyContent: 'center', backgroundColor: colors.ink },
  message: { flex: 1, minWidth: 0 },
  content: {
    maxWidth: CONTENT_MAX_WIDTH.narrow,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
}));
