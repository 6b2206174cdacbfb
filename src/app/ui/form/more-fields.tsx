import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../button';

/** Hides rare fields behind "More". Pass `isInitiallyOpen` when they may hold values: on an edit, or with a draft. */
export function MoreFields({ isInitiallyOpen, children }: PropsWithChildren<{ isInitiallyOpen: boolean }>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return isOpen ? (
    children
  ) : (
    <Button variant="plain" icon={ChevronDown} label={t('common.more')} onPress={() => setIsOpen(true)} />
  );
}
