import Config from 'react-native-config';
import { version } from '../../../package.json';
import type { BuildConfig } from './types';

export const buildConfig: BuildConfig = {
  version,
  googleMapsKey: Config.GOOGLE_MAPS_API_KEY || null,
};
