import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Confirmation } from './Confirmation';

interface Props extends Omit<ButtonProps, 'onPress' | 'busy'> {
  question: string;
  message: string;
  confirmLabel: string;
  write: () => Promise<unknown>;
  onDone?: () => void;
}

/** Asks first, and keeps the question open with the reason if the backend refuses. */
export function ConfirmedButton({
  question,
  message,
  confirmLabel,
  write,
  onDone,
  kind = 'outline',
  ...button
}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const writing = useMutation({
    mutationFn: write,
    onSuccess: () => {
      setAsking(false);
      onDone?.();
    },
  });
  return (
    <>
      <Button
        {...button}
        kind={kind}
        onPress={() => {
          writing.reset();
          setAsking(true);
        }}
      />
      <Confirmation
        danger={kind === 'dangerOutline'}
        visible={asking}
        title={question}
        message={message}
        confirmLabel={confirmLabel}
        busy={writing.isPending}
        error={writing.error}
        onConfirm={() => writing.mutate()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
