import type { TextStyle } from 'react-native';
import type { BarrierState } from '../../../domain/barrier';

export const palette = {
  ground: '#1a1a2e',
  header: '#16213e',
  raised: '#0f3460',
  line: '#2a2a4a',
  fieldLine: '#62628a',
  sheet: '#040a17',
  plan: '#121629',
  planGrid: '#1b2036',
  card: 'rgba(255, 255, 255, 0.04)',
  cardLine: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(2, 4, 12, 0.66)',
  hover: 'rgba(255, 255, 255, 0.06)',
  /** Grey, so that it shows on dark and on cyan. */
  ripple: 'rgba(140, 150, 180, 0.35)',
  handle: 'rgba(255, 255, 255, 0.3)',
  text: '#ffffff',
  textSoft: '#aaaacc',
  textFaint: '#9494b8',
  onBright: '#040a17',
  /** A fill only: it is too dark for text. */
  indigo: '#4f46e5',
  glow: '#00f7ff',
  glowFill: '#042a36',
  glowLine: 'rgba(0, 247, 255, 0.5)',
  glowWash: 'rgba(0, 190, 255, 0.13)',
  glowTrack: '#0b5f6b',
  ok: '#22c55e',
  warn: '#f59e0b',
  danger: '#ef4444',
  dangerText: '#ff8080',
  dangerFill: '#c00018',
  dangerWash: '#3a0d14',
  dangerHalo: 'rgba(239, 68, 68, 0.4)',
  neutral: '#8b93a7',
  /** Scanners need dark modules on a light ground. */
  paper: '#ffffff',
  ink: '#000000',
  transparent: 'transparent',
} as const;

export const toneColor = {
  plain: palette.text,
  soft: palette.textSoft,
  faint: palette.textFaint,
  glow: palette.glow,
  ok: palette.ok,
  warn: palette.warn,
  danger: palette.dangerText,
} as const;
export type Tone = keyof typeof toneColor;

export const stateColor: Record<BarrierState, string> = {
  open: palette.ok,
  closed: palette.neutral,
  locked: palette.danger,
  emergency_locked: palette.danger,
  fault: palette.warn,
  offline: palette.neutral,
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radii = { sm: 6, md: 12, lg: 20, xl: 24, round: 999 } as const;

export const typeScale = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const glowShadow = { boxShadow: '0 0 10px rgba(0, 247, 255, 0.45)' };
export const dangerShadow = { boxShadow: '0 0 12px rgba(239, 68, 68, 0.55)' };

/** The smallest target for a gloved thumb. */
export const TOUCH = 44;
export const WIDE_FROM = 768;
export const RAIL_WIDTH = 104;
export const PANEL_WIDTH = 420;
