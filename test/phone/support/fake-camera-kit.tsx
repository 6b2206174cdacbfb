import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const CameraType = { Back: 'back' };
export const capture = jest.fn();

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ capture }));
  return <View testID="camera" {...props} />;
}
