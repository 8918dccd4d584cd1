import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '../../types';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { styles } from './Section.styles';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: Action;
  /** An explanation below the content. */
  note?: string;
}

/** A labelled group. Without children it serves as a header row in a list. */
export function Section({ title, action, note, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="sectionLabel" color="onSurfaceVariant" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && <TextLink {...action} />}
      </View>
      {children}
      {note !== undefined && (
        <Text variant="secondary" color="onSurfaceVariant" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}
