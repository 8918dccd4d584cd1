import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useClockText } from '../../hooks/useClockText';
import { formatDay } from '../../utils/formatting';
import { useStyles } from './HomeScreen.styles';

export function DayHeading({ date }: { date: Date }): ReactNode {
  const styles = useStyles();
  const day = useClockText(() => formatDay(date));

  return (
    <View style={styles.dayHeading}>
      <Text variant="sectionLabel" color="onSurfaceVariant" role="heading">
        {day}
      </Text>
    </View>
  );
}
