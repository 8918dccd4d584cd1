import { useNavigation } from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { ProviderId } from '../../api/summaryApi';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useServices } from '../../hooks/useServices';
import { useProviderModelsQuery } from '../../queries/providerQueries';
import { chooseModel, PROVIDER_IDS, PROVIDER_NAMES } from '../../summaries/providers';

interface ModelPickerProps {
  provider: ProviderId;
  /** The providers that have a key. */
  providers: ProviderId[];
}

export function ModelPicker({ provider, providers }: ModelPickerProps): ReactNode {
  const navigation = useNavigation();
  const { prefsStore } = useServices().summaries;
  const modelByProvider = useStore(prefsStore, (prefs) => prefs.modelByProvider);
  const { data: models = [], isPending } = useProviderModelsQuery(provider);
  const [openSheet, setOpenSheet] = useState<'provider' | 'model' | null>(null);
  const model = chooseModel(models, modelByProvider[provider]);

  function selectProvider(selectedProvider: ProviderId): void {
    if (providers.includes(selectedProvider)) prefsStore.setState({ provider: selectedProvider });
    else navigation.navigate('AiKeys');
  }

  return (
    <>
      <Card>
        <ListRow
          icon={KeyRound}
          title="Provider"
          subtitle={PROVIDER_NAMES[provider]}
          onPress={() => setOpenSheet('provider')}
        />
        <ListRow
          icon={Cpu}
          title="Model"
          subtitle={model?.name ?? (isPending ? 'Loading…' : 'None available')}
          isDisabled={!model}
          onPress={() => setOpenSheet('model')}
        />
      </Card>
      {openSheet === 'provider' && (
        <OptionSheet
          title="Provider"
          options={PROVIDER_IDS.map((id) => ({
            value: id,
            label: PROVIDER_NAMES[id],
            detail: providers.includes(id) ? undefined : 'Needs a key',
          }))}
          selectedValue={provider}
          onSelect={selectProvider}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'model' && (
        <OptionSheet
          title="Model"
          options={models.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={model?.id}
          onSelect={(id) =>
            prefsStore.setState({ modelByProvider: { ...modelByProvider, [provider]: id } })
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
