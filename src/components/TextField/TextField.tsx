import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useColors } from '../../theme';
import { isDarkPalette } from '../../theme/libraryThemes';
import type { Action } from '../../types';
import { Icon } from '../Icon';
import { LiveText } from '../LiveText';
import { Text } from '../Text';
import { useStyles } from './TextField.styles';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'style' | 'right'> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string | null;
  /** An icon button at the end of the field. */
  action?: Required<Action>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  action,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const supportingText = errorMessage ?? hint ?? '';
  return (
    <View style={styles.field}>
      <Text variant="label" color="onSurfaceVariant" aria-hidden style={styles.caption}>
        {label}
      </Text>
      <TextInput
        {...inputProps}
        mode="outlined"
        keyboardAppearance={isDarkPalette(colors) ? 'dark' : 'light'}
        aria-label={label}
        error={Boolean(errorMessage)}
        style={styles.input}
        outlineStyle={styles.outline}
        right={
          action && (
            <TextInput.Icon
              icon={() => <Icon icon={action.icon} size={20} color="onSurfaceVariant" />}
              accessibilityLabel={action.label}
              onPress={() => action.onPress()}
            />
          )
        }
      />
      {supportingText !== '' && (
        <LiveText
          isAlert={Boolean(errorMessage)}
          variant="secondary"
          color={errorMessage ? 'error' : 'onSurfaceVariant'}
          style={styles.caption}
        >
          {supportingText}
        </LiveText>
      )}
    </View>
  );
}
