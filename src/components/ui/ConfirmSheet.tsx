import type { ReactNode } from 'react';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  danger?: boolean;
  /** The command that confirming sends: the sheet shows its progress and its error. */
  command?: { isPending: boolean; error: unknown };
  children?: ReactNode;
}

/** Asks before something that can't be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  danger,
  command,
  children,
}: Props) {
  return (
    <Sheet title={title} anchorToEnd={Boolean(command?.error)} onClose={onClose}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
      <ErrorNotice error={command?.error} />
      <Button
        label={confirmLabel}
        look={danger ? 'danger' : 'primary'}
        busy={command?.isPending}
        onPress={onConfirm}
      />
    </Sheet>
  );
}
