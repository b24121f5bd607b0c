import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { t } from '@/i18n';
import { useModalKeyboard } from '@/services/device/modal-keyboard';
import { useScreenReaderLayer } from '@/services/device/screen-reader';

export interface DialogOptions {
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

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: DialogOptions & { onClose: (isConfirmed: boolean) => void }) {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const { layerProps, titleRef } = useScreenReaderLayer();
  const panelRef = useModalKeyboard(() => onClose(false));
  return (
    <Dialog
      visible
      onDismiss={() => onClose(false)}
      // On iOS, Paper applies `maxWidth` to an inner view, which `alignSelf` does not centre.
      style={{ alignSelf: 'center', width: Math.min(420, windowWidth * 0.88) }}
    >
      <View {...layerProps} ref={panelRef} role="alertdialog" aria-label={title} className="gap-2 px-6 pb-5">
        <AppText ref={titleRef} variant="heading">
          {title}
        </AppText>
        {message ? (
          <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0, maxHeight: windowHeight * 0.4 }}>
            <AppText color="textMuted">{message}</AppText>
          </ScrollView>
        ) : null}
        <View className="mt-3 gap-1">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onClose(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={() => onClose(false)} />
          )}
        </View>
      </View>
    </Dialog>
  );
}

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
          <ConfirmationDialog {...dialog} onClose={closeDialog} />
        </Portal>
      )}
    </DialogContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(DialogContext, 'DialogProvider');
}
