import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Notice } from '../../core/notices';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './ToastHost.styles';
import { useToastPosition } from './toastPosition';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;
/** Clears the tab bar and the mini player. */
const BOTTOM_OFFSET = 148;

function NoticeToast({ message, action }: Notice): ReactNode {
  const styles = useStyles();
  const { notices } = useServices();

  function runAction(): void {
    Toast.hide();
    Promise.resolve(action?.onPress()).catch(notices.showError);
  }

  return (
    <View role="alert" style={styles.toast}>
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
  notice: ({ isVisible, props }) => isVisible && <NoticeToast {...props} />,
};

/** Shows each notice of the services as a toast. */
export function ToastHost(): ReactNode {
  const { notices } = useServices();
  const insets = useSafeAreaInsets();
  const [notice, setNotice] = useState<Notice | null>(null);
  const position = useToastPosition();

  useEffect(() => notices.subscribe(setNotice), [notices]);
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);
  useEffect(() => {
    if (!notice) return;
    const visibilityTime = notice.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    Toast.show({ props: notice, position, visibilityTime, onHide: () => setNotice(null) });
  }, [notice, position]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      swipeable={false}
      topOffset={insets.top + SPACING.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}
