import { useContext } from 'react';
import type { AnyEdit } from '../../domain/sync/merge';
import { SECOND_MS } from '../../domain/time';
import { useAccount, useDevice } from '../data/contexts';
import type { Batch } from '../data/local/local-database';
import { useTranslation } from '../text/use-translation';
import type { NextStep } from './undo-bar';
import { UndoOfferContext } from './undo-bar';

const UNDO_TIMEOUT_MS = 10 * SECOND_MS;

export interface SaveFeedback {
  /** Shown once the edits are durable. */
  message?: string;
  /** Shows `message` with an Undo button instead of as a toast. */
  offersUndo?: boolean;
  /** Offered with Undo. */
  nextStep?: NextStep;
}

/** Returns `Store.saveEdits` with feedback. It resolves to false, after an error toast, when the save fails. */
export function useSaveEdits() {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { showToast } = useDevice();
  const undoOffer = useContext(UndoOfferContext);

  function offerUndo(message: string, undoEdits: AnyEdit[], nextStep: NextStep | undefined): void {
    const offer = {
      message,
      nextStep,
      undoAction() {
        undoOffer.setValue(null);
        void saveEdits(undoEdits);
      },
    };
    undoOffer.setValue(offer);
    setTimeout(() => undoOffer.getValue() === offer && undoOffer.setValue(null), UNDO_TIMEOUT_MS);
  }

  async function saveEdits(
    edits: AnyEdit[],
    { message, offersUndo, nextStep }: SaveFeedback = {},
    extendBatch?: (batch: Batch) => void,
  ) {
    try {
      const undoEdits = await store.saveEdits(edits, extendBatch);
      // The second tap of a double tap changes nothing, and must not replace the first one's offer.
      if (message && offersUndo && undoEdits.length > 0) offerUndo(message, undoEdits, nextStep);
      if (message && !offersUndo) {
        // An earlier offer would read as the Undo of this save.
        undoOffer.setValue(null);
        showToast(message, 'success');
      }
      return true;
    } catch (error) {
      console.error(error);
      showToast(t('common.saveFailed'), 'error');
      return false;
    }
  }

  return saveEdits;
}
