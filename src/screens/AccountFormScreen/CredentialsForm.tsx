import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Text } from '../../components/Text';
import type { Credentials } from '../../sync/credentials';
import { getLoginHint } from '../../sync/getLoginHint';
import { SERVICES } from '../../sync/serviceTypes';
import { getUserMessage } from '../../utils/userError';
import { CredentialInputs, type CredentialInputsProps } from './CredentialInputs';
import { styles } from './CredentialsForm.styles';
import { useCredentialsForm } from './useCredentialsForm';

interface CredentialsFormProps extends Pick<
  CredentialInputsProps,
  'type' | 'fieldNames' | 'fields' | 'onChangeFields'
> {
  submitLabel: string;
  onSubmit: (credentials: Credentials) => Promise<unknown>;
  onSubmitted: () => void;
}

export function CredentialsForm({
  submitLabel,
  onSubmit,
  onSubmitted,
  ...inputProps
}: CredentialsFormProps): ReactNode {
  const { type, fieldNames, fields, onChangeFields } = inputProps;
  const { fieldErrors, request, httpWarning, startAction } = useCredentialsForm(
    type,
    fields,
    onSubmit,
  );
  const pendingAction = request.isPending && request.variables.action;
  const completedAction = request.isSuccess && request.variables.action;
  const isSubmitted = completedAction === 'submit';

  // An effect, so that the discard guard is inactive by the time that the screen closes.
  const handleSubmitted = useEffectEvent(onSubmitted);
  useEffect(() => {
    if (isSubmitted) handleSubmitted();
  }, [isSubmitted]);

  return (
    <>
      <Banner icon={Info} title="Tip" detail={SERVICES[type].hint} />
      <CredentialInputs
        {...inputProps}
        fieldErrors={fieldErrors}
        isEditable={!request.isPending}
        onChangeFields={(changedFields) => {
          request.reset();
          onChangeFields(changedFields);
        }}
        onSubmit={() => startAction('submit')}
      />
      {request.isError && (
        <Banner
          isError
          icon={TriangleAlert}
          title="Couldn’t sign in"
          detail={[getUserMessage(request.error), getLoginHint(request.error, type, fields)]
            .filter(Boolean)
            .join(' ')}
        />
      )}
      {completedAction === 'test' && (
        <Banner icon={CircleCheck} title="It works" detail="The service accepted your login." />
      )}
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button
            variant="tonal"
            label="Test"
            isLoading={pendingAction === 'test'}
            onPress={() => startAction('test')}
          />
        </View>
        <View style={styles.action}>
          <Button
            label={submitLabel}
            isLoading={pendingAction === 'submit'}
            onPress={() => startAction('submit')}
          />
        </View>
      </View>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.note}>
        Your password is kept in this device’s secure storage and sent only to this service.
      </Text>
      {httpWarning && (
        <Dialog
          {...httpWarning}
          title="Send without encryption?"
          message="This address starts with http, so others on the network could read your password. Continue only on a network that you trust."
          confirmLabel="Send anyway"
        />
      )}
      <DiscardGuard isActive={!isSubmitted && fieldNames.some((name) => fields[name] !== '')} />
    </>
  );
}
