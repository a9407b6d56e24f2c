import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText } from '../../../shared/components';
import { palette, radii } from '../../../shared/constants/theme';
import { useIsCovered } from '../../../shared/hooks/layout';
import type { Need } from '../../../store/desk';
import { PressingAlertCard } from '../../alerts';
import { OutstandingCommandCard } from '../../commands';
import { WaitingVehicle } from '../../modes';
import { DenialCard } from './DenialCard';
import { FailedCommandsCard } from './FailedCommandsCard';

function Card({ need }: { need: Need }): ReactElement {
  switch (need.kind) {
    case 'denial':
      return <DenialCard denial={need.denial} />;
    case 'exit':
      return <WaitingVehicle named barrierId={need.barrierId} />;
    case 'alert':
      return <PressingAlertCard alert={need.alert} />;
    case 'command':
      return <OutstandingCommandCard named command={need.command} />;
    case 'commands':
      return (
        <FailedCommandsCard
          command={need.command}
          barrierIds={need.barrierIds}
        />
      );
  }
}

/** A card, or the gap that it left. It never shrinks, or the cards below would move. */
export const NeedSlot = memo(function Slot({
  need,
}: {
  need: Need | undefined;
}): ReactElement {
  const { t } = useTranslation('desk');
  const [minHeight, setMinHeight] = useState(0);
  // Under another screen, no card ticks or holds a picture.
  if (useIsCovered()) return <View style={{ minHeight }} />;
  return (
    <View
      style={[{ minHeight }, !need && styles.gap]}
      onLayout={({ nativeEvent }) => {
        if (need && nativeEvent.layout.height > 0)
          setMinHeight(nativeEvent.layout.height);
      }}
    >
      {need ? (
        <Card need={need} />
      ) : (
        <IconText icon="check">{t('gone')}</IconText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  gap: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.line,
  },
});
