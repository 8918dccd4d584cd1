import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useColors } from '../../theme';
import { isDarkPalette } from '../../theme/libraryThemes';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useStyles } from './SearchField.styles';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={isDarkPalette(colors) ? 'dark' : 'light'}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear"
          color="onSurfaceVariant"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
