import { Platform } from 'react-native';
import Config from 'react-native-config';
import { version } from '../../../package.json';
import type { BuildConfig } from './types';

export const buildConfig: BuildConfig = {
  version,
  // Google restricts a key to an Android app or to an iOS app, never to both.
  googleMapsKey:
    (Platform.OS === 'ios'
      ? Config.GOOGLE_MAPS_IOS_KEY
      : Config.GOOGLE_MAPS_ANDROID_KEY) || null,
};
