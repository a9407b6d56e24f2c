import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Dialog } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { MAP, type GroundChoice } from '../hooks/useGroundChoice';
import { useWorstState } from '../hooks/useWorstState';
import { GroundRow, WorstDisc } from './GroundRow';

/** Names the plan in view, and carries the worst state of the barriers that it does not show. */
export function GroundChooser({
  ground,
}: {
  ground: GroundChoice;
}): ReactElement | null {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const administers = useCan('administer');
  const [choosing, setChoosing] = useState(false);
  const { options, frame } = ground;
  const others = frame ? options.filter(({ id }) => id !== ground.id) : [];
  const elsewhere = useWorstState(others.flatMap(({ barriers }) => barriers));
  if (options.length < 2) return null;

  const name = frame?.plan.name ?? t('map');
  const unplaced = others.find(({ id }) => id === MAP)?.barriers.length ?? 0;
  const close = (): void => setChoosing(false);
  return (
    <>
      <View>
        <Chip
          selected
          icon="layers-outline"
          trailingIcon="menu-down"
          label={name}
          accessibilityLabel={
            elsewhere.usual
              ? t('chooser.label', { name })
              : t('chooser.labelWithState', { name, state: elsewhere.words })
          }
          onPress={() => setChoosing(true)}
        />
        {!elsewhere.usual && (
          <View aria-hidden style={styles.badge}>
            <WorstDisc state={elsewhere} size={20} />
          </View>
        )}
      </View>
      {unplaced > 0 && (
        <Chip
          icon="map-marker-question-outline"
          label={t('onNoPlan', { count: unplaced })}
          onPress={() => ground.choose(MAP)}
        />
      )}
      {choosing && (
        <Dialog
          visible
          title={t('chooser.title')}
          onClose={close}
          actions={
            <>
              <Button grow kind="outline" label={t('cancel')} onPress={close} />
              {administers && (
                <Button
                  grow
                  label={t('chooser.manage')}
                  onPress={() => {
                    close();
                    navigation.navigate('Plans');
                  }}
                />
              )}
            </>
          }
        >
          {options.map(option => (
            <GroundRow
              key={option.id}
              option={option}
              chosen={option.id === ground.id}
              disabled={ground.filtering && option.found === 0}
              onPress={() => {
                ground.choose(option.id);
                close();
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: -6, pointerEvents: 'none' },
});
