import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ProviderId } from '../../api/summaryApi';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import { useProviderModelsQuery } from '../../queries/providerQueries';
import { useCommand } from '../../queries/useCommand';
import type { SummarySubject } from '../../summaries/loadSummarySource';
import { FailureBanner } from './FailureBanner';

interface GenerateButtonProps {
  provider: ProviderId;
  subject: SummarySubject;
}

/** Opens the new summary, or shows why there is none. A user who has left gets a toast. */
export function GenerateButton({ provider, subject }: GenerateButtonProps): ReactNode {
  const navigation = useNavigation();
  const { notices, summaries } = useServices();
  const modelsQuery = useProviderModelsQuery(provider);
  const { isRunning } = useStore(summaries.generationStore);
  const generation = useCommand({
    mutationFn: () => summaries.generateSummary(provider, subject),
    onSuccess(summaryId) {
      const openSummary = (): void => navigation.navigate('Summary', { summaryId });
      if (navigation.isFocused()) openSummary();
      else notices.showNotice('Your summary is ready', { label: 'Open', onPress: openSummary });
    },
    onError(error) {
      if (!navigation.isFocused()) notices.showError(error);
    },
    meta: { rendersError: true },
  });
  const error = generation.isIdle ? modelsQuery.error : generation.error;

  function generateSummary(): void {
    if (modelsQuery.isError) void modelsQuery.refetch();
    generation.mutate();
  }

  return (
    <>
      {error && <FailureBanner error={error} />}
      <Button
        icon={Sparkles}
        label={isRunning ? 'Writing your summary…' : 'Generate'}
        isLoading={isRunning}
        onPress={generateSummary}
      />
    </>
  );
}
