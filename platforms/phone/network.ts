import NetInfo from '@react-native-community/netinfo';
import { ObservableValue } from '../../src/app/data/observable-value';
import type { Network } from '../../src/app/device';

export function createNetwork(): Network {
  // NetInfo would poll a Google host on iOS. Sync finds out by itself whether our server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // An unknown state counts as online, so that it never blocks a sync.
  const isOnline = new ObservableValue(true);
  NetInfo.addEventListener(({ isConnected }) => {
    const isNowOnline = isConnected ?? true;
    // Android also reports each change of signal strength, and every notification starts a sync.
    if (isNowOnline !== isOnline.getValue()) isOnline.setValue(isNowOnline);
  });
  return { isOnline: isOnline.getValue, subscribe: isOnline.subscribe };
}
