import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';
import { useCurrentTime } from './carHooks';
import { CAR_COLORS } from './carTheme';
import { simulatedCar } from './simulatedCar';
import { styles } from './SystemBar.styles';

/** Its text field stands in for the car's voice assistant. */
export function SystemBar(): ReactNode {
  const currentTime = useCurrentTime();
  const [query, setQuery] = useState('');

  function submitQuery(): void {
    void simulatedCar.handleCommand({ type: 'playFromSearch', query });
    setQuery('');
  }

  return (
    <View style={styles.bar}>
      <Image
        source={require('../../assets/logo.png')}
        accessibilityLabel="Earshot"
        style={styles.logo}
      />
      <View style={styles.assistant}>
        <Icon icon={Mic} size={26} color="primary" />
        <TextInput
          aria-label="Spoken request"
          placeholder="Type what you would say: “news from Harbor Post”"
          placeholderTextColor={CAR_COLORS.onSurfaceVariant}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={submitQuery}
          style={styles.input}
        />
      </View>
      <Text style={styles.clock}>{format(currentTime, 'HH:mm')}</Text>
    </View>
  );
}
