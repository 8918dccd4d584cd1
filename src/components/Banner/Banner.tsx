import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import type { Action } from '../../types';
import { joinMetadata } from '../../utils/formatting';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { useStyles } from './Banner.styles';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  action?: Action;
  isError?: boolean;
}

/** A persistent condition, such as being offline, shown above the content that it affects. */
export function Banner({ icon, title, detail, action, isError = false }: BannerProps): ReactNode {
  const styles = useStyles();
  const color = isError ? 'error' : 'onSurface';
  useVoiceOverAnnouncement(joinMetadata(title, detail), { isAlert: true });
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={icon} size={18} color={color} />
      <Text variant="secondary" style={styles.text}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {detail !== undefined && ` · ${detail}`}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}
