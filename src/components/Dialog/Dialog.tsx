import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { Button } from '../Button';
import { Text } from '../Text';
import { useStyles } from './Dialog.styles';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isConfirming?: boolean;
}

/** A question with Cancel and one other answer. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  isConfirming = false,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            dismissable={!isConfirming}
            onDismiss={onClose}
            overlayAccessibilityLabel="Close dialog"
            contentContainerStyle={styles.dialog}
          >
            <ScrollView
              role="dialog"
              aria-label={title}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text variant="sheetTitle" role="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
              {children}
              <View style={styles.actions}>
                <Button variant="text" label="Cancel" isDisabled={isConfirming} onPress={onClose} />
                <Button
                  variant={isDestructive ? 'destructive' : 'primary'}
                  label={confirmLabel}
                  isLoading={isConfirming}
                  onPress={onConfirm}
                />
              </View>
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}
