import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSetting } from '../../hooks/useSetting';
import { TEXT_SIZE_RANGE } from '../../stores/settingsStore';
import { SPACING, TYPEFACES, TYPOGRAPHY } from '../../theme';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { SheetFrame } from '../SheetFrame';
import { Slider } from '../Slider';
import { Text } from '../Text';
import { ThemePicker } from '../ThemePicker';
import { styles } from './AppearanceSheet.styles';

const TYPEFACE_SEGMENTS = [
  {
    value: 'serif',
    label: 'Serif',
    labelStyle: { ...TYPEFACES.serif.medium, fontSize: TYPOGRAPHY.body.fontSize },
  },
  { value: 'sans', label: 'Sans', labelStyle: TYPEFACES.sans.medium },
  { value: 'system', label: 'System', labelStyle: TYPEFACES.system.medium },
] as const;

const LINE_SPACING_SEGMENTS = [
  { value: 'tight', label: 'Tight' },
  { value: 'normal', label: 'Normal' },
  { value: 'open', label: 'Open' },
] as const;

/** It has no title and no sample, so that the article behind it shows each change. */
export function AppearanceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [textSize, setTextSize] = useSetting('textSize');
  const [typeface, setTypeface] = useSetting('typeface');
  const [lineSpacing, setLineSpacing] = useSetting('lineSpacing');
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;

  return (
    <SheetFrame label="Appearance" hasClearBackdrop onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.sizeRow}>
          <Text aria-hidden style={styles.smallLetter}>
            A
          </Text>
          <View style={styles.slider}>
            <Slider
              label="Text size"
              value={textSize}
              minimumValue={TEXT_SIZE_RANGE.minimum}
              maximumValue={TEXT_SIZE_RANGE.maximum}
              step={1}
              onValueChange={setTextSize}
            />
          </View>
          <Text aria-hidden variant="articleTitle">
            A
          </Text>
        </View>
        <Section title="Typeface">
          <SegmentedControl segments={TYPEFACE_SEGMENTS} value={typeface} onChange={setTypeface} />
        </Section>
        <Section title="Line spacing">
          <SegmentedControl
            segments={LINE_SPACING_SEGMENTS}
            value={lineSpacing}
            onChange={setLineSpacing}
          />
        </Section>
        <Section title="Theme">
          <ThemePicker />
        </Section>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
