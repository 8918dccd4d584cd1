/* eslint-disable @typescript-eslint/no-require-imports -- Native packages throw when a browser evaluates them. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  require('./browser/browserEntry');
} else {
  require('./phoneEntry');
}
