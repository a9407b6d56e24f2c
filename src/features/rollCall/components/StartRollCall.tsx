import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorWords } from '../../../shared/api';
import { Button, Notice } from '../../../shared/components';
import type { ButtonProps } from '../../../shared/components/Button';
import { useCan } from '../../../shared/hooks';
import { useIsLive } from '../../../store/site';
import { useRunningRollCall, useStartRollCall } from '../api/rollCalls';

interface Props extends Pick<ButtonProps, 'kind' | 'compact' | 'grow'> {
  /** The lock that it belongs to. */
  emergencyId?: string;
  drill?: boolean;
  /** Called before the roll call is shown. */
  onOpen?: () => void;
}

/** One tap starts the roll call, or joins the one that is running. It moves no barrier, so it asks nothing. */
export function StartRollCall({
  emergencyId,
  drill = false,
  onOpen,
  kind = 'bright',
  ...button
}: Props): ReactElement | null {
  const { t } = useTranslation('rollCall');
  const navigation = useNavigation();
  const errorWords = useErrorWords();
  const running = useRunningRollCall();
  const live = useIsLive();
  const open = ({ id }: { id: string }): void => {
    onOpen?.();
    navigation.navigate('RollCall', { id });
  };
  const starting = useStartRollCall(open);
  if (!useCan('accountForPeople')) return null;

  // With the link down, the one that is known to run may have ended.
  const joined = live && (drill || !running?.drill) ? running : undefined;
  return (
    <>
      <Button
        {...button}
        kind={kind}
        icon="account-check-outline"
        label={t(joined ? 'join' : drill ? 'startDrill' : 'start')}
        busy={starting.isPending}
        onPress={() =>
          joined ? open(joined) : starting.mutate({ emergencyId, drill })
        }
      />
      {starting.error && (
        <Notice tone="danger">{errorWords(starting.error)}</Notice>
      )}
    </>
  );
}
