import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

// What each adapter and its browser twin have in common.

export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface BuildConfig {
  version: string;
  googleMapsKey: string | null;
}

export type Haptic = 'tap' | 'success' | 'warning' | 'error';

export type PushPermission = 'granted' | 'denied' | 'unsupported';

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  sound: boolean;
}

export interface PushGateway {
  /** Asks the user, if they have not yet decided. */
  register(): Promise<PushPermission>;
  permission(): Promise<PushPermission | 'undecided'>;
  /** Never rejects: the Alerts screen has the alert in any case. */
  show(message: PushMessage): Promise<void>;
  /** Calls `handler` with a message's id when the user opens it. */
  onMessage(handler: (id: string) => void): () => void;
  /** Takes back the messages shown. */
  unregister(): Promise<void>;
}

export interface NamedFile {
  fileName: string;
  mimeType: string;
}

export interface Download extends NamedFile {
  url: string;
  token: string;
  onProgress?: (bytes: number) => void;
}

export interface DownloadRefusal {
  status: number;
  body: string;
}

export type IconName = MaterialDesignIconsIconName;

export interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

export interface CalendarInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm` on the wall clock, in no zone; empty when unset. */
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  /** How a phone words the value. A browser's own input does that itself. */
  display?: string;
  invalid?: boolean;
  style?: StyleProp<TextStyle>;
}

export interface ModalProps {
  /** Names the dialog. */
  label: string;
  /** Another one lies on it. */
  overlaid: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A browser's tab, of which several can run the app at once. */
export interface Tab {
  /** Where the console was loaded from. */
  origin: string | null;
  /** Null on the list of sites, and undefined in a new tab. */
  readSite: () => string | null | undefined;
  keepSite: (id: string | null) => void;
  /** Another tab has saved something. */
  onStorageChange: (listener: () => void) => void;
}

export type FileKind = 'spreadsheet' | 'picture';

/** Its content is read once, so what is sent later is what was previewed. */
export interface PickedFile {
  name: string;
  content: Blob;
}

/** Asks the user for a file. Resolves with null if they cancel. */
export type PickFile = (
  kind: FileKind,
  maxBytes: number,
) => Promise<PickedFile | 'too_large' | null>;
