import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { t } from '@/i18n';

interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null shows the confirm button alone. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Shows a dialog and resolves to true when the user confirms. */
type RequestConfirmation = (options: DialogOptions) => Promise<boolean>;

const DialogContext = createContext<RequestConfirmation | null>(null);

export function DialogProvider({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<(DialogOptions & { resolve: (isConfirmed: boolean) => void }) | null>(
    null,
  );
  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setDialog({ ...options, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean) {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <DialogContext value={requestConfirmation}>
      {children}
      {dialog && (
        <Portal>
          <Dialog
            visible
            onDismiss={() => closeDialog(false)}
            style={{ alignSelf: 'center', width: '88%', maxWidth: 420 }}
          >
            <View role="alertdialog" aria-label={dialog.title} className="gap-2 px-6 pb-5">
              <AppText variant="heading">{dialog.title}</AppText>
              {dialog.message ? <AppText color="textMuted">{dialog.message}</AppText> : null}
              <View className="mt-3 gap-1">
                <Button
                  label={dialog.confirmLabel}
                  variant={dialog.isDestructive ? 'danger' : 'primary'}
                  onPress={() => closeDialog(true)}
                />
                {dialog.cancelLabel !== null && (
                  <Button
                    label={dialog.cancelLabel ?? t('common.cancel')}
                    variant="text"
                    onPress={() => closeDialog(false)}
                  />
                )}
              </View>
            </View>
          </Dialog>
        </Portal>
      )}
    </DialogContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(DialogContext, 'DialogProvider');
}
