import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Barrier } from '../../../../domain/barrier';
import type { Controller } from '../../../../domain/controller';
import {
  Button,
  Column,
  IconButton,
  Notice,
  Row,
  SectionLabel,
  StatusCard,
  Text,
  Touchable,
} from '../../../shared/components';
import { radii, space } from '../../../shared/constants/theme';
import { useCan } from '../../../shared/hooks';
import { StateDisc, stateWord, typeWord } from '../../commands';
import {
  useControllerBarriers,
  useFreeChannels,
} from '../hooks/useControllerBarriers';
import { BarrierHealth } from './BarrierHealth';

function BarrierLine({ barrier }: { barrier: Barrier }): ReactElement {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const administers = useCan('administer');
  const { id, name, channel } = barrier;
  return (
    <Row>
      <Touchable
        wash
        style={styles.line}
        onPress={() =>
          navigation.navigate('SiteMap', { barrierId: id }, { pop: true })
        }
      >
        <StateDisc barrier={barrier} size={36} />
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="soft">
            {[stateWord(t, barrier), typeWord(t, barrier.type), channel].join(
              ' · ',
            )}
          </Text>
        </View>
      </Touchable>
      {administers && (
        <IconButton
          icon="pencil-outline"
          label={t('barrier.editNamed', { name })}
          onPress={() => navigation.navigate('BarrierForm', { id })}
        />
      )}
    </Row>
  );
}

export function ControllerBarriers({
  controller,
}: {
  controller: Controller;
}): ReactElement {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const administers = useCan('administer');
  const barriers = useControllerBarriers(controller.id);
  const free = useFreeChannels(controller);
  return (
    <Column>
      <SectionLabel>{t('barriers')}</SectionLabel>
      {barriers.length === 0 && <Text tone="soft">{t('noBarriers')}</Text>}
      {barriers.map(barrier => (
        <StatusCard key={barrier.id} accessibilityLabel={barrier.name}>
          <BarrierLine barrier={barrier} />
          <BarrierHealth barrier={barrier} />
        </StatusCard>
      ))}
      {free.length > 0 && (
        <Notice>{t('freeChannels', { channels: free.join(', ') })}</Notice>
      )}
      {administers && (
        <Button
          icon="plus"
          label={t('barrier.add')}
          onPress={() =>
            navigation.navigate('BarrierForm', { controllerId: controller.id })
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginLeft: -space.sm,
    padding: space.sm,
    borderRadius: radii.md,
  },
  words: { flex: 1 },
});
