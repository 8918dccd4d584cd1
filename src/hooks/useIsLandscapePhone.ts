import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../theme';

export function useIsLandscapePhone(): boolean {
  return useWindowDimensions().height < LAYOUT.compactHeight;
}
