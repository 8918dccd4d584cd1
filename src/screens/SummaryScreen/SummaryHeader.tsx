import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useSummaryByline } from '../../hooks/useSummaryByline';
import { PROVIDER_NAMES } from '../../summaries/providers';
import type { Summary } from '../../types';
import { joinMetadata } from '../../utils/formatting';
import { styles } from './SummaryHeader.styles';

export function SummaryHeader({ summary }: { summary: Summary }): ReactNode {
  const byline = useSummaryByline(summary);
  return (
    <View style={styles.header}>
      <Text variant="sectionLabel" color="primary">
        {joinMetadata('AI summary', PROVIDER_NAMES[summary.provider])}
      </Text>
      <Text variant="articleTitle" role="heading">
        {summary.title}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant">
        {byline}
      </Text>
    </View>
  );
}
