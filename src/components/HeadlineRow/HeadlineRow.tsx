import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { styles } from './HeadlineRow.styles';

interface HeadlineRowProps {
  title: string;
  metadata: string;
}

/** An article or an episode in a preview, where it cannot be opened. */
export function HeadlineRow({ title, metadata }: HeadlineRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="headline" numberOfLines={2}>
        {title}
      </Text>
      {metadata !== '' && (
        <Text variant="metadata" color="onSurfaceVariant" numberOfLines={1}>
          {metadata}
        </Text>
      )}
    </View>
  );
}
