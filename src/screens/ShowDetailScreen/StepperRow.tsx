import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { LiveText } from '../../components/LiveText';
import { RowLayout } from '../../components/RowLayout';
import { styles } from './StepperRow.styles';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  range: { minimum: number; maximum: number; step: number };
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  range,
  formatValue,
  onChange,
}: StepperRowProps): ReactNode {
  return (
    <RowLayout
      title={title}
      subtitle={subtitle}
      accessory={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={`${title}: less`}
            isDisabled={value <= range.minimum}
            onPress={() => onChange(value - range.step)}
          />
          <LiveText variant="bodyBold" style={styles.value}>
            {formatValue(value)}
          </LiveText>
          <IconButton
            icon={Plus}
            label={`${title}: more`}
            isDisabled={value >= range.maximum}
            onPress={() => onChange(value + range.step)}
          />
        </View>
      }
    />
  );
}
