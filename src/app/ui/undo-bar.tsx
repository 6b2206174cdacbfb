import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservableValue } from '../data/contexts';
import { ObservableValue } from '../data/observable-value';
import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';
import { CONTENT_MAX_WIDTH, createThemedStyles, SPACE } from './theme';
import { useAnnouncement } from './use-announcement';

export interface UndoOffer {
  message: string;
  undoAction(): void;
}

export const UndoOfferContext = createContext(new ObservableValue<UndoOffer | null>(null));

/** Part of every screen's frame, so that it follows the user back from a form and never covers a control. */
export function UndoBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const offer = useObservableValue(useContext(UndoOfferContext));
  useAnnouncement(offer?.message);
  if (!offer) return null;
  return (
    <Row style={styles.bar}>
      <Row role="status" aria-live="polite" fills style={styles.content}>
        <Text color="paper">{offer.message}</Text>
        <Button label={t('common.undo')} onPress={offer.undoAction} />
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { justifyContent: 'center', backgroundColor: colors.ink },
  content: {
    justifyContent: 'space-between',
    maxWidth: CONTENT_MAX_WIDTH.narrow,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
}));
