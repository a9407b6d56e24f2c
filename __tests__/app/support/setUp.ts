import { configure } from '@testing-library/react-native';
import WebSocket from 'ws';
import { trusted } from './site';

// Every answer comes from a real backend, on a machine that may be busy.
configure({ asyncUtilTimeout: 15_000 });

Object.assign(globalThis, {
  WebSocket: class extends WebSocket {
    constructor(url: string) {
      super(url, { ca: trusted });
      // A phone's socket, unlike Node's, does not throw an error that nobody listens for.
      this.on('error', () => {});
    }
  },
});

// The live link updates screens whenever it likes, so no test can wrap that in act().
const logError = console.error;
console.error = (...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) logError(...parts);
};

jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => ({
  __esModule: true,
  default: {
    getConstants: () => ({ settings: { AppleLanguages: ['en-GB'] } }),
  },
}));
