import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from '../../text/use-translation';
import { CardList } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';

export function HealthLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CardList>
      <ListRow
        icon={Snowflake}
        title={t('colonies.losses.title')}
        onPress={() => navigation.navigate('WinterLosses')}
      />
      <ListRow icon={PillBottle} title={t('purchases.title')} onPress={() => navigation.navigate('Purchases')} />
    </CardList>
  );
}
