import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { RowLayout } from '../../components/RowLayout';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { VoiceOption, VoiceSource } from '../../speech/voice';
import { filterVoices } from '../../speech/voiceOptions';
import { getUserMessage } from '../../utils/userError';
import { VoiceList } from './VoiceList';

interface VoiceGroupProps {
  source: VoiceSource;
  query: string;
  currentVoice: VoiceOption | null;
}

const GROUP_TEXT = {
  online: {
    title: 'Online voices',
    emptyDetail: 'Your Earshot server has none set up.',
  },
  device: {
    title: 'Device voices · Work offline',
    emptyDetail: 'Install one in your device’s text-to-speech settings.',
  },
};

export function VoiceGroup(props: VoiceGroupProps): ReactNode {
  return (
    <Section title={GROUP_TEXT[props.source].title}>
      <VoiceGroupContent {...props} />
    </Section>
  );
}

function VoiceGroupContent({ source, query, currentVoice }: VoiceGroupProps): ReactNode {
  const { speech } = useServices();
  const isReachable = useIsOnline() || source === 'device';
  const voices = useQuery({
    queryKey: ['voices', source],
    queryFn: () => speech.listVoices(source),
    enabled: isReachable,
  });

  if (!isReachable) {
    return (
      <Banner icon={CloudOff} title="Offline" detail="A device voice reads until you’re back." />
    );
  }
  if (voices.isPending) {
    return (
      <Card>
        <RowLayout title="Loading voices…" leading={<Spinner label="Loading" />} />
      </Card>
    );
  }
  if (voices.isError) {
    const action = { label: 'Retry', onPress: voices.refetch };
    return (
      <Banner icon={TriangleAlert} title={getUserMessage(voices.error)} action={action} isError />
    );
  }
  if (voices.data.length === 0) {
    return <Banner icon={Info} title="No voices" detail={GROUP_TEXT[source].emptyDetail} />;
  }
  return <VoiceList voices={filterVoices(voices.data, query)} currentVoice={currentVoice} />;
}
