import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { useServices } from '../../hooks/useServices';
import { useProvidersWithKeyQuery } from '../../queries/providerQueries';
import type { SummarySubject } from '../../summaries/loadSummarySource';
import { GenerateButton } from './GenerateButton';
import { ModelPicker } from './ModelPicker';

/** The provider and model pickers with Generate or, if no key is saved, a link to Settings. */
export function GenerationControls({ subject }: { subject: SummarySubject }): ReactNode {
  const navigation = useNavigation();
  const preferredProvider = useStore(useServices().summaries.prefsStore, (prefs) => prefs.provider);
  const providersQuery = useProvidersWithKeyQuery();

  return (
    <QueryContent query={providersQuery} skeleton={null}>
      {(providers) => {
        const provider = providers.find((id) => id === preferredProvider) ?? providers[0];
        return provider ? (
          <>
            <ModelPicker provider={provider} providers={providers} />
            {/* The key clears a failure once the provider or an API key has changed. */}
            <GenerateButton
              key={`${provider}-${providersQuery.dataUpdatedAt}`}
              provider={provider}
              subject={subject}
            />
          </>
        ) : (
          <>
            <Banner
              icon={KeyRound}
              title="No key yet"
              detail="Summaries use your own account with an AI provider."
            />
            <Button label="Add a key in Settings" onPress={() => navigation.navigate('AiKeys')} />
          </>
        );
      }}
    </QueryContent>
  );
}
