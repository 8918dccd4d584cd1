import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../Button';
import { ModalLayer } from '../ModalLayer';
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

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 150 };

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
  const isMotionReduced = useReducedMotion();

  function dismissDialog(): void {
    if (!isConfirming) onClose();
  }

  return (
    <ModalLayer label={title} onClose={dismissDialog}>
      <Animated.View style={[StyleSheet.absoluteFill, !isMotionReduced && FADE_IN]}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <SafeAreaView style={styles.safeArea}>
            <Pressable
              role="button"
              aria-label="Close dialog"
              onPress={dismissDialog}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.dialog}>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <Text variant="sheetTitle" role="heading">
                  {title}
                </Text>
                {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
                {children}
                <View style={styles.actions}>
                  <Button
                    variant="text"
                    label="Cancel"
                    isDisabled={isConfirming}
                    onPress={onClose}
                  />
                  <Button
                    variant={isDestructive ? 'destructive' : 'primary'}
                    label={confirmLabel}
                    isLoading={isConfirming}
                    onPress={onConfirm}
                  />
                </View>
              </ScrollView>
            </View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </Animated.View>
    </ModalLayer>
  );
}
