// Native modules that jest-expo doesn't stand in for.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), seekTo: jest.fn(async () => {}) })),
  setAudioModeAsync: jest.fn(async () => {}),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(60),
  };
});

jest.mock('expo-file-system', () => {
  const contents = new Map();
  class File {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get size() {
      return contents.get(this.uri).length;
    }
    create() {}
    write(text) {
      contents.set(this.uri, text);
    }
    async move() {}
    async text() {
      return contents.get(this.uri);
    }
    async arrayBuffer() {
      return new TextEncoder().encode(contents.get(this.uri)).buffer;
    }
    async base64() {
      return '';
    }
  }
  return { File, Paths: { cache: 'cache' } };
});
