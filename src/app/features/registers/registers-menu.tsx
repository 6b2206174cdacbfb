import BookText from 'lucide-react-native/icons/book-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from '../../text/use-translation';
import { MenuButton } from '../../ui/menu-button';
import { useAppNavigation } from '../../ui/navigation';
import { ActionList, type SheetAction } from '../../ui/sheet';

function useRegisterActions(): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return [
    { label: t('lots.title'), hint: t('lots.hint'), icon: Tag, onPress: () => navigation.navigate('Lots') },
    {
      label: t('registers.title'),
      hint: t('registers.hint'),
      icon: BookText,
      onPress: () => navigation.navigate('Registers'),
    },
    {
      label: t('registers.declaration.title'),
      hint: t('registers.declaration.hint'),
      icon: Landmark,
      onPress: () => navigation.navigate('Declaration'),
    },
  ];
}

export function RegistersMenu() {
  const { t } = useTranslation();
  return <MenuButton label={t('registers.menu')} icon={BookText} actions={useRegisterActions()} />;
}

export function RegisterLinks() {
  return <ActionList actions={useRegisterActions()} />;
}
