import type { Severity } from '../../../../domain/vocabulary';
import type { Tone } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/platform/Icon';

export const SEVERITY_LOOK: Record<Severity, { tone: Tone; icon: IconName }> = {
  critical: { tone: 'danger', icon: 'alert-octagon' },
  warning: { tone: 'warn', icon: 'alert' },
  info: { tone: 'glow', icon: 'information' },
};
