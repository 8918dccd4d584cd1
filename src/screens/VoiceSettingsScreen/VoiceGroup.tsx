import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { QueryErrorBanner } from '../../components/QueryErrorBanner';
import { RowLayout } from '../../components/RowLayout';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { useCurrentLanguage } from '../../hooks/useCurrentVoice';
import { useIsOnline } from '../../queries/useIsOnline';
import { useVoicesQuery } from '../../queries/voiceQueries';
import type { VoiceOption, VoiceSource } from '../../speech/voice';
import { filterVoices } from '../../speech/voiceOptions';
import { BetterVoicesBanner } from './BetterVoicesBanner';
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
  const isReachable = useIsOnline() || source === 'device';
  const voicesQuery = useVoicesQuery(source);
  const { data: networkVoices = [] } = useVoicesQuery('network');
  const voices = [...(voicesQuery.data ?? []), ...(source === 'online' ? networkVoices : [])];
  const language = useCurrentLanguage();

  if (!isReachable) {
    return (
      <Banner icon={CloudOff} title="Offline" detail="A device voice reads until you’re back." />
    );
  }
  if (voicesQuery.isPending) {
    return (
      <Card>
        <RowLayout title="Loading voices…" leading={<Spinner label="Loading" />} />
      </Card>
    );
  }
  const errorBanner = voicesQuery.isError ? <QueryErrorBanner query={voicesQuery} /> : null;
  if (voices.length === 0) {
    return (
      errorBanner ?? (
        <Banner icon={Info} title="No voices" detail={GROUP_TEXT[source].emptyDetail} />
      )
    );
  }
  return (
    <>
      {errorBanner}
      {source === 'device' && query === '' && (
        <BetterVoicesBanner voices={voices} language={language} />
      )}
      <VoiceList voices={filterVoices(voices, query)} currentVoice={currentVoice} />
    </>
  );
}
