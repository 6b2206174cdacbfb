import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { FieldFrame } from '../../src/app/ui/form/field-frame';

test('a field error is announced on iOS, and left to the live region on Android', () => {
  render(<FieldFrame label="Name" error="Enter a name." />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ ios: [['Enter a name.']], android: [] }),
  );
});
