import House from 'lucide-react-native/icons/house';
import type { TabDefinition } from '../../ui/navigation';
import { HomeScreen } from './home-screen';

export const homeTab: TabDefinition = {
  name: 'Home',
  path: '',
  labelKey: 'home.title',
  icon: House,
  screen: HomeScreen,
};
