import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ActivityEntry } from '../../../../domain/activity';
import { phrases } from '../../../../domain/words/phrases';
import {
  Column,
  IconDisc,
  Row,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useLanguage, useSiteTime } from '../../../shared/hooks';
import { useMovementWords } from '../hooks/useMovementWords';
import { describeActivity } from '../utils/describeActivity';
import { describeChanges } from '../utils/describeChange';

interface Props {
  entry: ActivityEntry;
  names: ReadonlyMap<string, string>;
}

function ActivityCardView({ entry, names }: Props): ReactElement {
  const { t } = useTranslation('history');
  const wording = {
    t,
    time: useSiteTime(),
    language: useLanguage(),
    words: useMovementWords(),
    names,
  };
  const { icon, tone, what, outcome } = describeActivity(entry, wording);
  const about = phrases(
    entry.name,
    entry.userName &&
      (entry.name
        ? t('activity.by', { name: entry.userName })
        : entry.userName),
    entry.note,
  );
  return (
    <StatusCard>
      <Row gap={12} style={styles.top}>
        <IconDisc icon={icon} tone={tone} size={36} />
        <Column gap={2} style={styles.fill}>
          <TitleRow title={what}>
            <Text variant="small" tone="soft" figures>
              {wording.time.seconds(entry.at)}
            </Text>
          </TitleRow>
          {about ? (
            <Text variant="small" tone="soft">
              {about}
            </Text>
          ) : null}
          {outcome ? (
            <Text variant="small" tone={tone}>
              {outcome}
            </Text>
          ) : null}
          {describeChanges(entry, wording).map((line, index) => (
            <Text key={index} variant="small">
              {line}
            </Text>
          ))}
        </Column>
      </Row>
    </StatusCard>
  );
}

export const ActivityCard = memo(ActivityCardView);

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
