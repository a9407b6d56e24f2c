import { version } from '../../../package.json';
import type { BuildConfig } from './types';

/** A browser gets the map key from the backend, after sign-in. */
export const buildConfig: BuildConfig = { version, googleMapsKey: null };
