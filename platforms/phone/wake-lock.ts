import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/** On Android both calls reject once the activity is destroyed, which also releases its locks. */
export function keepScreenAwake(): () => void {
  lockCount += 1;
  const tag = `hivelog-${lockCount}`;
  activateKeepAwakeAsync(tag).catch(console.warn);
  return () => void deactivateKeepAwake(tag).catch(console.warn);
}
