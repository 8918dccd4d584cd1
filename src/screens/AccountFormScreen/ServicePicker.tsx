import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Section } from '../../components/Section';
import { ServiceArtwork } from '../../components/ServiceArtwork';
import { syncAccounts } from '../../database/schema';
import { SERVICES, type ServiceType } from '../../sync/serviceTypes';

const SERVICE_TYPES = syncAccounts.type.enumValues;
const GROUPS = [
  { title: 'Hosted', types: SERVICE_TYPES.filter((type) => SERVICES[type].hostedUrl) },
  { title: 'Self-hosted', types: SERVICE_TYPES.filter((type) => !SERVICES[type].hostedUrl) },
];

export function ServicePicker({ onSelect }: { onSelect: (type: ServiceType) => void }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <ScrollColumn>
      {GROUPS.map(({ title, types }) => (
        <Section key={title} title={title}>
          <Card>
            {types.map((type) => (
              <ListRow
                key={type}
                leading={<ServiceArtwork type={type} />}
                title={SERVICES[type].name}
                onPress={() => onSelect(type)}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Section
        title="Feedly and Inoreader"
        note="These services sync only with apps that they have approved."
      >
        <Card>
          <ListRow
            icon={FileUp}
            title="Import OPML"
            subtitle="Export your sources there and add them here"
            onPress={() => navigate('AddSource', { tab: 'opml' })}
          />
        </Card>
      </Section>
    </ScrollColumn>
  );
}
