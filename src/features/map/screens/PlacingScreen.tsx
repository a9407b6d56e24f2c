import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLAN_LIMITS } from '../../../../domain/plan';
import { hasCode, useErrorWords } from '../../../shared/api';
import {
  Button,
  Dialog,
  EmptyState,
  IconButton,
  Loaded,
  Notice,
  Row,
  Screen,
  toast,
} from '../../../shared/components';
import { space } from '../../../shared/constants/theme';
import { LeaveQuestion, useLeaveGuard } from '../../../shared/forms';
import { useIsWide } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { usePlan } from '../api/plans';
import { NudgeBar } from '../components/NudgeBar';
import {
  PlacingCanvas,
  type PlacingControl,
} from '../components/PlacingCanvas';
import { PlacingList } from '../components/PlacingList';
import { PlanFailure } from '../components/PlanFailure';
import { usePlaceDraft } from '../hooks/usePlaceDraft';
import {
  frameOf,
  isCrowded,
  isDrawn,
  type DrawnPlan,
} from '../utils/planFrame';

const LIST_WIDTH = 280;

function Placing({ plan }: { plan: DrawnPlan }): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const errorWords = useErrorWords();
  const wide = useIsWide();
  const draft = usePlaceDraft();
  const guard = useLeaveGuard(draft.unsaved > 0);
  const canvas = useRef<PlacingControl>(null);
  const [selectedId, select] = useState<string>();
  const [listing, setListing] = useState(false);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);

  const here = draft.barriers.filter(({ place }) => place?.planId === plan.id);
  const selected = here.find(({ id }) => id === selectedId);
  const [crowded] = useState(isCrowded(here.length));
  const frame = useMemo(() => frameOf(plan, crowded), [plan, crowded]);

  const save = (): void => {
    setSaving(true);
    setFailure(null);
    draft
      .save()
      .then(() => toast(t('placing.saved')), setFailure)
      .finally(() => setSaving(false));
  };
  const list = (
    <PlacingList
      planId={plan.id}
      barriers={draft.barriers}
      selectedId={selected?.id}
      onPress={barrier => {
        setListing(false);
        canvas.current?.take(barrier);
      }}
    />
  );

  return (
    <Screen
      title={plan.name}
      subtitle={t('map:summary.all', { count: here.length })}
      width="full"
      scroll={false}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('edit')}
          onPress={() => navigation.navigate('PlanForm', { id: plan.id })}
        />
      }
      footer={
        <>
          {failure ? (
            <Notice tone="danger">{errorWords(failure)}</Notice>
          ) : null}
          <Row wrap style={styles.buttons}>
            {wide ? (
              <Button
                kind="outline"
                label={t('placing.undo')}
                disabled={draft.unsaved === 0 || saving}
                onPress={draft.discard}
              />
            ) : (
              <Button
                grow
                kind="outline"
                label={t('map:table')}
                onPress={() => setListing(true)}
              />
            )}
            <Button
              grow={!wide}
              label={t('placing.save')}
              busy={saving}
              disabled={draft.unsaved === 0}
              onPress={save}
            />
          </Row>
        </>
      }
    >
      <PlanFailure plan={plan} />
      <View style={styles.columns}>
        {wide && <View style={styles.beside}>{list}</View>}
        <View style={styles.main}>
          <PlacingCanvas
            ref={canvas}
            frame={frame}
            barriers={draft.barriers}
            selectedId={selected?.id}
            onSelect={select}
            onMove={draft.move}
          />
          <NudgeBar
            selected={selected}
            onNudge={pixels => canvas.current?.nudge(pixels)}
            onTakeOff={id => draft.move(id, null)}
          />
        </View>
      </View>
      {listing && !wide && (
        <Dialog
          visible
          scroll={false}
          title={t('placing.choose')}
          onClose={() => setListing(false)}
          actions={
            <Button
              grow
              kind="outline"
              label={t('cancel')}
              onPress={() => setListing(false)}
            />
          }
        >
          <View style={styles.inDialog}>{list}</View>
        </Dialog>
      )}
      <LeaveQuestion guard={guard} />
    </Screen>
  );
}

export function PlacingScreen({
  navigation,
  route,
}: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation('plans');
  const { id } = route.params;
  const query = usePlan(id);
  if (query.data && isDrawn(query.data) && !hasCode(query.error, 'not_found'))
    return <Placing plan={query.data} />;
  return (
    <Screen title={query.data?.name ?? t('title')}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="image-plus"
            title={t('noPicture')}
            message={t('form.pictureHint', PLAN_LIMITS)}
            action={{
              label: t('form.choose'),
              onPress: () => navigation.navigate('PlanForm', { id }),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.md },
  beside: { width: LIST_WIDTH },
  main: { flex: 1, gap: space.sm, paddingBottom: space.sm },
  inDialog: { height: 440, flexShrink: 1 },
  buttons: { justifyContent: 'flex-end' },
});
