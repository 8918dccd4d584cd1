import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Notice } from '../../core/notices';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useServices } from '../../hooks/useServices';
import { useCommandCallback } from '../../queries/useCommand';
import { SPACING } from '../../theme';
import { useHasOpenLayer } from '../ModalLayer';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsMessageRendered } from './renderedMessages';
import { useStyles } from './ToastHost.styles';
import { useToastPosition } from './toastPosition';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;
const SLIDE_DURATION_MS = 250;
/** Clears the tab bar and the mini player. */
const BOTTOM_OFFSET = 148;

function NoticeToast({ message, action, isVisible }: Notice & { isVisible: boolean }): ReactNode {
  const styles = useStyles();
  const runCommand = useCommandCallback({
    mutationFn: async (pressedAction: Notice['action']) => pressedAction?.onPress(),
  });
  const wasVisible = useDebouncedValue(isVisible, SLIDE_DURATION_MS);
  if (!isVisible && !wasVisible) return null;

  function runAction(): void {
    Toast.hide();
    runCommand(action);
  }

  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      style={[styles.toast, isVisible ? styles.visible : styles.closing]}
    >
      <View style={styles.messageArea}>
        <Text variant="label" color="background" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={runAction} hitSlop={SPACING.lg}>
          <Text variant="label" color="primaryContainer" style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ isVisible, props }) => <NoticeToast {...props} isVisible={isVisible} />,
};

/** Shows each notice of the services as a toast. */
export function ToastHost(): ReactNode {
  const { notices } = useServices();
  const insets = useSafeAreaInsets();
  const [notice, setNotice] = useState<Notice | null>(null);
  const position = useToastPosition();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const isScreenCovered = useHasOpenLayer();
  const isRedundant = useIsMessageRendered(notice?.message) && !notice?.action && !isScreenCovered;
  if (isRedundant) setNotice(null);

  useEffect(() => notices.subscribe(setNotice), [notices]);
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);
  useEffect(() => {
    if (!notice) {
      Toast.hide();
      return;
    }
    const visibilityTime = notice.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const onHide = (): void => setNotice((latest) => (latest === notice ? null : latest));
    Toast.show({ props: notice, position, visibilityTime, onHide });
  }, [notice, position]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      animationConfig={{ type: 'timing', duration }}
      swipeable={false}
      topOffset={insets.top + SPACING.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}
