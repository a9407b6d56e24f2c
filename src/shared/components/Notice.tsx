import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toneColor } from '../constants/theme';
import type { Tone } from '../constants/theme';
import { useSpokenAlert } from '../platform/device';
import { Icon } from '../platform/Icon';
import type { IconName } from '../platform/Icon';
import { Button } from './Button';
import { Row } from './Layout';
import type { Action } from './SectionLabel';
import { StatusCard } from './StatusCard';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  warn: 'alert',
  ok: 'check-circle',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  children: ReactNode;
}

export function Notice({
  tone = 'soft',
  icon,
  action,
  children,
}: Props): ReactElement {
  const urgent = tone === 'danger' || tone === 'warn';
  useSpokenAlert(urgent && typeof children === 'string' ? children : undefined);
  return (
    <StatusCard
      outlined
      tone={tone === 'soft' ? undefined : tone}
      style={styles.card}
    >
      <Row wrap>
        <Icon
          name={icon ?? ICONS[tone] ?? 'information-outline'}
          size={20}
          color={toneColor[tone]}
        />
        <Text
          role={urgent ? 'alert' : undefined}
          variant="small"
          tone={tone}
          style={styles.words}
        >
          {children}
        </Text>
        {action && <Button compact kind="outline" {...action} />}
      </Row>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '100%' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
