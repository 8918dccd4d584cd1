import type { ComponentProps, ReactNode } from 'react';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Text } from '../Text';

interface LiveTextProps extends ComponentProps<typeof Text> {
  children: string;
  /** For an error or a result, which is also spoken when it appears. */
  isAlert?: boolean;
}

/** A text that screen readers speak when it changes. */
export function LiveText({ isAlert, ...textProps }: LiveTextProps): ReactNode {
  useVoiceOverAnnouncement(textProps.children, { isAlert });
  // React Native translates `aria-live` for a `View`, but not for its `Text`.
  return <Text {...textProps} accessibilityLiveRegion="polite" />;
}
