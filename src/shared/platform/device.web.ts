const ANNOUNCEMENT_MS = 10_000;

export function deviceLocale(): string {
  return navigator.language;
}

export function pageOrigin(): string | null {
  return location.origin;
}

/** react-native-web's own announcement does nothing. */
export function announce(text: string): void {
  const line = document.createElement('p');
  line.textContent = text;
  document.getElementById('announcements')?.append(line);
  setTimeout(() => line.remove(), ANNOUNCEMENT_MS);
}

/** The alert's role is enough in a browser. */
export function useSpokenAlert(_text: string | undefined): void {}
