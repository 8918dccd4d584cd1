import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Funnel from 'lucide-react-native/icons/funnel';
import Languages from 'lucide-react-native/icons/languages';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useStyles } from './ProScreen.styles';

const FEATURES = [
  { icon: Sparkles, label: 'AI summaries with your own key' },
  { icon: Languages, label: 'Translate whole sources' },
  { icon: Funnel, label: 'Filters and alerts for each source' },
  { icon: Download, label: 'Save sources for offline' },
  { icon: Users, label: 'Several accounts at once' },
  { icon: EyeOff, label: 'No ads' },
];

export function FeatureList(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.features}>
      {FEATURES.map(({ icon, label }) => (
        <View key={label} style={styles.feature}>
          <Icon icon={icon} size={20} color="primary" />
          <Text style={styles.featureLabel}>{label}</Text>
        </View>
      ))}
    </View>
  );
}
