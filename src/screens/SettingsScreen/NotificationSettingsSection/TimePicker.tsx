import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from './TimePicker.styles';

interface TimePickerProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number;
  onSelect: (value: number) => void;
}

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 15, 30, 45];

export function TimePicker({ minuteOfDay, onChange }: TimePickerProps): ReactNode {
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  return (
    <>
      <NumberGrid
        label="Hour"
        values={HOURS}
        selectedValue={hour}
        onSelect={(nextHour) => onChange(nextHour * 60 + minute)}
      />
      <NumberGrid
        label="Minute"
        values={MINUTES}
        selectedValue={minute}
        onSelect={(nextMinute) => onChange(hour * 60 + nextMinute)}
      />
    </>
  );
}

function NumberGrid({ label, values, selectedValue, onSelect }: NumberGridProps): ReactNode {
  const styles = useStyles();
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={`${label} ${value}`}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.cell, isSelected && styles.selectedCell]}
            >
              <Text color={isSelected ? 'onPrimary' : 'onSurface'} style={styles.digits}>
                {String(value).padStart(2, '0')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}
