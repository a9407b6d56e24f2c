import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Notice, Text } from '../../../shared/components';
import { space, toneColor } from '../../../shared/constants/theme';
import { useSiteTime } from '../../../shared/hooks';
import { useMovementWords } from '../hooks/useMovementWords';
import { type Explained, factsOf } from '../utils/explainCheck';
import { RESULT_LOOKS } from './Outcome';

export function CheckList({ movement }: { movement: Explained }): ReactElement {
  const { t } = useTranslation('history');
  const wording = { t, time: useSiteTime(), words: useMovementWords() };
  const nearMatch = movement.checks.find(
    check => check.check === 'credential',
  )?.nearMatch;
  return (
    <>
      <View role="list" aria-label={t('checks')} style={styles.list}>
        {movement.checks.map(check => {
          const { icon, tone } =
            RESULT_LOOKS[check.passed ? 'granted' : 'denied'];
          const facts = factsOf(check, movement, wording);
          return (
            <View key={check.check} role="listitem" style={styles.check}>
              <View
                role="img"
                accessible
                aria-label={t(check.passed ? 'passed' : 'failed')}
              >
                <Icon name={icon} size={22} color={toneColor[tone]} />
              </View>
              <View style={styles.words}>
                <Text variant={check.passed ? 'body' : 'strong'}>
                  {t(
                    `check.${check.check}.${check.passed ? 'passed' : 'failed'}`,
                  )}
                </Text>
                {facts ? (
                  <Text variant="small" tone={check.passed ? 'soft' : tone}>
                    {facts}
                  </Text>
                ) : null}
              </View>
            </View>
          );
        })}
      </View>
      {nearMatch && (
        <Notice tone="warn" icon="camera-outline">
          {t('nearMatch', {
            plate: nearMatch.plate,
            name: nearMatch.holderName,
          })}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingBottom: space.xs },
  check: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  words: { flex: 1 },
});
