import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import type { Settings } from '../../stores/settingsStore';
import { type Colors, PALETTES } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './ThemePicker.styles';

/** Each swatch shows "A" in the `left` palette and "a" in the `right` one. */
const THEME_OPTIONS: { theme: Settings['theme']; label: string; left: Colors; right: Colors }[] = [
  { theme: 'system', label: 'System', left: PALETTES.light, right: PALETTES.dark },
  { theme: 'light', label: 'Light', left: PALETTES.light, right: PALETTES.light },
  { theme: 'dark', label: 'Dark', left: PALETTES.dark, right: PALETTES.dark },
  { theme: 'amoled', label: 'AMOLED', left: PALETTES.amoled, right: PALETTES.amoled },
];

export function ThemePicker(): ReactNode {
  const styles = useStyles();
  const [selectedTheme, setTheme] = useSetting('theme');
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.options}>
      {THEME_OPTIONS.map(({ theme, label, left, right }) => {
        const isSelected = theme === selectedTheme;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => setTheme(theme)}
            style={styles.option}
          >
            <View
              style={[
                styles.swatch,
                isSelected && styles.selectedSwatch,
                { backgroundColor: left.background },
              ]}
            >
              <View style={styles.leftHalf}>
                <Text variant="sheetTitle" style={{ color: left.onSurface }}>
                  A
                </Text>
              </View>
              <View style={[styles.rightHalf, { backgroundColor: right.background }]}>
                <Text variant="sheetTitle" style={{ color: right.onSurface }}>
                  a
                </Text>
              </View>
            </View>
            <Text variant="metadata" color={isSelected ? 'primary' : 'onSurfaceVariant'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
