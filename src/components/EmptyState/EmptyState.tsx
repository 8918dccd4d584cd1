import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '../../types';
import { Button } from '../Button';
import { Text } from '../Text';
import { styles } from './EmptyState.styles';
import { EmptyStateDrawing } from './EmptyStateDrawing';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: LucideIcon;
  action?: Action;
}

export function EmptyState({ title, message, icon, action, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <EmptyStateDrawing icon={icon} />
      <Text variant="sheetTitle" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}
