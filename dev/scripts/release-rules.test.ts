import { expect, test } from 'vitest';
import { linkingFaults, strayFiles } from './release-rules.ts';

const both = { platforms: { android: {}, ios: {} } };
const iosOnly = { platforms: { android: null, ios: {} } };
const [maps, pdf] = ['react-native-maps', 'react-native-pdf'];

test('every native library is linked on both platforms, but the map on iOS alone', () => {
  expect(linkingFaults([maps, pdf], { [maps]: iosOnly, [pdf]: both })).toEqual([]);
  expect(linkingFaults([maps, pdf], { [maps]: both })).toEqual([
    'react-native-maps must not be linked on android',
    'react-native-pdf must be linked on android',
    'react-native-pdf must be linked on ios',
  ]);
});

test('tooling strays into either bundle, and the map library into Android’s', () => {
  const tooling = ['dev/preview/position.ts', 'test/app/fake-api.ts', 'bench/main.ts'];
  const mapView = 'node_modules/react-native-maps/src/MapView.tsx';
  const files = ['app/App.tsx', 'node_modules/some-library/dev/warn.js', ...tooling, mapView];
  expect(strayFiles('ios', files)).toEqual(tooling);
  expect(strayFiles('android', files)).toEqual([...tooling, mapView]);
});
