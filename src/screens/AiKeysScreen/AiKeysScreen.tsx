import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useProvidersWithKeyQuery } from '../../queries/providerQueries';
import { PROVIDER_IDS } from '../../summaries/providers';
import { ProviderRow } from './ProviderRow';

export function AiKeysScreen(): ReactNode {
  const providersQuery = useProvidersWithKeyQuery();
  return (
    <Screen>
      <AppBar title="AI keys" />
      <QueryContent query={providersQuery}>
        {(providersWithKey) => (
          <ScrollColumn>
            <Text color="onSurfaceVariant">
              Summaries use your own account with an AI provider, which bills you directly.
            </Text>
            <Section
              title="Providers"
              note="Keys are kept in this device’s secure storage and never in a backup. Earshot’s server passes a key to its provider without storing it."
            >
              <Card>
                {PROVIDER_IDS.map((provider) => (
                  <ProviderRow
                    key={provider}
                    provider={provider}
                    hasKey={providersWithKey.includes(provider)}
                  />
                ))}
              </Card>
            </Section>
          </ScrollColumn>
        )}
      </QueryContent>
    </Screen>
  );
}
