import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Plan } from '../../../../domain/plan';
import {
  EmptyState,
  Icon,
  ListScreen,
  Loaded,
  Notice,
  Text,
  Touchable,
} from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { usePlanList } from '../api/plans';
import { PlanImageView } from '../components/PlanPicture';
import { useListedBarriers } from '../hooks/useListedBarriers';
import { isDrawn } from '../utils/planFrame';

interface CardProps {
  plan: Plan;
  count: number;
  onPress: () => void;
}

function PlanCard({ plan, count, onPress }: CardProps): ReactElement {
  const { t } = useTranslation('plans');
  const detail = plan.image ? t('map:summary.all', { count }) : t('noPicture');
  return (
    <Touchable
      aria-label={`${plan.name}, ${detail}`}
      onPress={onPress}
      style={styles.card}
    >
      <View aria-hidden style={styles.picture}>
        {isDrawn(plan) ? (
          <PlanImageView plan={plan} />
        ) : (
          <Icon name="image-plus" size={40} color={palette.textFaint} />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="strong">{plan.name}</Text>
        <Text variant="small" tone={plan.image ? 'soft' : 'warn'}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

export function PlansScreen({
  navigation,
}: ScreenProps<'Plans'>): ReactElement {
  const { t } = useTranslation('plans');
  const query = usePlanList();
  const barriers = useListedBarriers();
  const countOn = (planId: string | undefined): number =>
    barriers.filter(({ place }) => place?.planId === planId).length;
  const unplaced = countOn(undefined);

  return (
    <ListScreen
      title={t('title')}
      add={{ label: t('add'), onPress: () => navigation.navigate('PlanForm') }}
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="floor-plan"
              title={t('none')}
              message={t('noneHint')}
            />
          ) : (
            <ScrollView contentContainerStyle={styles.content}>
              {unplaced > 0 && (
                <Notice>{t('unplacedHint', { count: unplaced })}</Notice>
              )}
              <View style={styles.cards}>
                {items.map(plan => (
                  <PlanCard
                    key={plan.id}
                    plan={plan}
                    count={countOn(plan.id)}
                    onPress={() => navigation.navigate('Plan', { id: plan.id })}
                  />
                ))}
              </View>
            </ScrollView>
          )
        }
      </Loaded>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingBottom: space.md },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  card: {
    width: 400,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.cardLine,
    backgroundColor: palette.card,
  },
  picture: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.plan,
  },
  words: { padding: 12 },
});
