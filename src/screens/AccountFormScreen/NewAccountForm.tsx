import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { RowLayout } from '../../components/RowLayout';
import { ScrollColumn } from '../../components/ScrollColumn';
import { ServiceArtwork } from '../../components/ServiceArtwork';
import { TextLink } from '../../components/TextLink';
import { useServices } from '../../hooks/useServices';
import { SERVICES, type ServiceType } from '../../sync/serviceTypes';
import { CredentialsForm } from './CredentialsForm';
import { ServicePicker } from './ServicePicker';

export function NewAccountForm(): ReactNode {
  const navigation = useNavigation();
  const { sync } = useServices();
  const [type, setType] = useState<ServiceType | null>(null);
  // The form state lives in this component, so that the typed text survives a change of service.
  const [fields, setFields] = useState({ serverUrl: '', username: '', password: '' });
  if (!type) return <ServicePicker onSelect={setType} />;

  const { name, hostedUrl } = SERVICES[type];
  return (
    <ScrollColumn>
      <Card>
        <RowLayout
          leading={<ServiceArtwork type={type} />}
          title={name}
          subtitle={hostedUrl ? 'Hosted' : 'Self-hosted'}
          trailing={<TextLink label="Change" onPress={() => setType(null)} />}
        />
      </Card>
      <CredentialsForm
        type={type}
        fieldNames={hostedUrl ? ['username', 'password'] : ['serverUrl', 'username', 'password']}
        fields={fields}
        onChangeFields={setFields}
        submitLabel="Connect"
        onSubmit={sync.addAccount}
        onSubmitted={() => navigation.dispatch(StackActions.popTo('Accounts'))}
      />
    </ScrollColumn>
  );
}
