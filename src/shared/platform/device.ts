import { useEffect } from 'react';
import {
  AccessibilityInfo,
  I18nManager,
  Platform,
  Settings,
} from 'react-native';

/** Asks the system, because the Intl polyfill knows only the locales that the app ships. */
export function deviceLocale(): string {
  const locale =
    Platform.OS === 'ios'
      ? (Settings.get('AppleLanguages') as string[] | undefined)?.[0]
      : I18nManager.getConstants().localeIdentifier;
  return locale?.replace('_', '-') ?? 'en';
}

export function pageOrigin(): string | null {
  return null;
}

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** A phone's screen reader, unlike a browser's, says nothing when a `role="alert"` appears. */
export function useSpokenAlert(text: string | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
