import { type ReactNode, useState } from 'react';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { joinMetadata } from '../../utils/formatting';
import dependencies from './licenses.generated.json';

export function LicensesScreen(): ReactNode {
  const [openName, setOpenName] = useState<string | null>(null);
  const openDependency = dependencies.find(({ name }) => name === openName);

  return (
    <Screen>
      <AppBar title="Licences" />
      <ScrollColumn>
        <Text color="onSurfaceVariant">
          Earshot is built on this open-source software and these typefaces. Thank you to everyone
          who makes them.
        </Text>
        <Card>
          {dependencies.map(({ name, version, license }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={joinMetadata(version, license)}
              onPress={() => setOpenName(name)}
            />
          ))}
        </Card>
      </ScrollColumn>
      {openDependency && (
        <Sheet title={openDependency.name} layout="padded" onClose={() => setOpenName(null)}>
          <Text variant="secondary">
            {openDependency.paragraphs.join('\n\n') ||
              `Published under the ${openDependency.license} licence.`}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
