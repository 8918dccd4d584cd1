import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStyles } from './ProBanner.styles';

/** The free tier's advertisement, which is for Earshot's own PRO. */
export function ProBanner(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable kind="row" onPress={() => navigation.navigate('Pro')} style={styles.banner}>
      <Badge value="Ad" />
      <Text variant="secondary" color="onSurfaceVariant" style={styles.text}>
        <Text variant="label">Earshot PRO</Text> · 8 hours free
      </Text>
      <Text variant="label" color="primary">
        Try it
      </Text>
    </Touchable>
  );
}
