import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { listBrowserOnlyUsages } from './support/host-tree';

test.each([
  ['String "0" directly inside <View>', { children: 0 }],
  ['DOM element <div>', { children: <div /> }],
  ['Style height: 100vh on <View>', { style: [{ height: '100vh' }] }],
])('the route check reports: %s', (expectedUsage, props) => {
  expect(listBrowserOnlyUsages(render(<View {...props} />).toJSON())).toEqual([expectedUsage]);
});
