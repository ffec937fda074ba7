import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Row } from '@/components/stack';
import { useRequiredContext } from '@/ui/required-context';
import { spacing } from '@/ui/tokens';

import { Dialog } from './dialog';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows a dialog and resolves to the user's answer. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation: RequestConfirmation = (confirmation) =>
    new Promise((resolve) => setPending({ ...confirmation, resolve }));

  function resolvePending(isConfirmed: boolean): void {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <Dialog title={pending.title} onClose={() => resolvePending(false)}>
          <AppText color="textMedium">{pending.message}</AppText>
          <Row wrap style={styles.buttons}>
            <Button
              variant="secondary"
              label={pending.cancelLabel ?? 'Cancel'}
              onPress={() => resolvePending(false)}
              style={styles.button}
            />
            <Button
              variant={pending.destructive ? 'destructive' : 'primary'}
              label={pending.confirmLabel}
              onPress={() => resolvePending(true)}
              style={styles.button}
            />
          </Row>
        </Dialog>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
