import { StackActions, useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Section } from '../../components/Section';
import { ServiceArtwork } from '../../components/ServiceArtwork';
import { SERVICE_TYPES, SERVICES, type ServiceType } from '../../sync/serviceTypes';

const HOSTED_TYPES = SERVICE_TYPES.filter((type) => SERVICES[type].hostedUrl);
const SELF_HOSTED_TYPES = SERVICE_TYPES.filter((type) => !SERVICES[type].hostedUrl);

export function ServicePicker({ onSelect }: { onSelect: (type: ServiceType) => void }): ReactNode {
  const navigation = useNavigation();

  function renderRow(type: ServiceType): ReactNode {
    return (
      <ListRow
        key={type}
        leading={<ServiceArtwork type={type} />}
        title={SERVICES[type].name}
        onPress={() => onSelect(type)}
      />
    );
  }

  return (
    <ScrollColumn>
      <Section title="Hosted">
        <Card>
          {HOSTED_TYPES.map(renderRow)}
          <ListRow
            icon={FileUp}
            title="Feedly or Inoreader"
            subtitle="They sync only with approved apps. Import your sources as OPML instead."
            onPress={() => navigation.dispatch(StackActions.replace('AddSource', { tab: 'opml' }))}
          />
        </Card>
      </Section>
      <Section title="Self-hosted">
        <Card>{SELF_HOSTED_TYPES.map(renderRow)}</Card>
      </Section>
    </ScrollColumn>
  );
}
