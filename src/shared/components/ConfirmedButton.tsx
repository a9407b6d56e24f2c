import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Confirmation } from './Confirmation';

interface Props extends Omit<ButtonProps, 'onPress' | 'busy'> {
  question: string;
  message: string;
  /** Below the message. It is mounted only while the question is open. */
  detail?: ReactNode;
  confirmLabel: string;
  write: () => Promise<unknown>;
  onDone?: () => void;
}

/** Asks first, and keeps the question open with the reason if the backend refuses. */
export function ConfirmedButton({
  question,
  message,
  detail,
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
      >
        {detail}
      </Confirmation>
    </>
  );
}
