import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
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
  const usernameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const { usernameLabel, passwordLabel } = SERVICES[type];
  const propsByField = {
    serverUrl: {
      label: 'Server address',
      placeholder: 'https://reader.example.com',
      hint: 'The site’s address or its full API address',
      inputMode: 'url',
      onSubmitEditing: () => usernameRef.current?.focus(),
    },
    username: {
      ref: usernameRef,
      label: usernameLabel,
      inputMode: 'email',
      autoComplete: 'username',
      onSubmitEditing: () => passwordRef.current?.focus(),
    },
    password: {
      ref: passwordRef,
      label: passwordLabel,
      autoComplete: 'current-password',
      secureTextEntry: !isPasswordVisible,
      returnKeyType: 'go',
      onSubmitEditing: onSubmit,
      action: {
        label: isPasswordVisible ? 'Hide password' : 'Show password',
        icon: isPasswordVisible ? EyeOff : Eye,
        onPress: () => setIsPasswordVisible(!isPasswordVisible),
      },
    },
  } as const;

  return fieldNames.map((name) => (
    <TextField
      key={name}
      returnKeyType="next"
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
