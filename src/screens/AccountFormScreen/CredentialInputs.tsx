import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import type { CredentialFields } from '../../sync/credentials';
import { SERVICES, type ServiceType } from '../../sync/serviceTypes';
import type { FieldErrors } from './useCredentialsForm';

export interface CredentialInputsProps {
  type: ServiceType;
  /** The fields that the user edits. */
  fieldNames: (keyof CredentialFields)[];
  fields: CredentialFields;
  fieldErrors: FieldErrors;
  isEditable: boolean;
  onChangeFields: (fields: CredentialFields) => void;
  onSubmit: () => void;
}

export function CredentialInputs({
  type,
  fieldNames,
  fields,
  fieldErrors,
  isEditable,
  onChangeFields,
  onSubmit,
}: CredentialInputsProps): ReactNode {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { usernameLabel, passwordLabel } = SERVICES[type];
  const propsByField = {
    serverUrl: {
      label: 'Server address',
      placeholder: 'https://reader.example.com',
      hint: 'The site’s address or its full API address',
      inputMode: 'url',
    },
    username: { label: usernameLabel, inputMode: 'email', autoComplete: 'username' },
    password: {
      label: passwordLabel,
      autoComplete: 'current-password',
      secureTextEntry: !isPasswordVisible,
      returnKeyType: 'go',
      onSubmitEditing: onSubmit,
      right: (
        <TextInput.Icon
          icon={() => <Icon icon={isPasswordVisible ? EyeOff : Eye} color="onSurfaceVariant" />}
          accessibilityLabel={isPasswordVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
        />
      ),
    },
  } as const;

  return fieldNames.map((name) => (
    <TextField
      key={name}
      {...propsByField[name]}
      value={fields[name]}
      errorMessage={fieldErrors[name]?.[0]}
      editable={isEditable}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={(value) => onChangeFields({ ...fields, [name]: value })}
    />
  ));
}
