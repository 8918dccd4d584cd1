import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Replaces `aria-live`, which iOS lacks: VoiceOver speaks `message` when it changes on the focused
 * screen. With `isAlert`, it is also spoken on mount, and waits for the current speech to end.
 */
export function useVoiceOverAnnouncement(message: string, { isAlert = false } = {}): void {
  // A portal's content is outside every screen, and so has no navigation context.
  const navigation = use(NavigationContext);
  const previousMessageRef = useRef(isAlert ? '' : message);
  useEffect(() => {
    if (Platform.OS !== 'ios' || message === previousMessageRef.current) return;
    previousMessageRef.current = message;
    if (navigation?.isFocused() ?? true) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: isAlert });
    }
  }, [message, isAlert, navigation]);
}
