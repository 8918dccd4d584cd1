import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';

/** The wording is prescribed by https://cloud.google.com/translate/attribution. */
const DISCLAIMER =
  'This service may contain translations powered by Google. Google disclaims all warranties related to the translations, express or implied, including any warranties of accuracy, reliability, and any implied warranties of merchantability, fitness for a particular purpose and noninfringement.';

export function GoogleAttribution(): ReactNode {
  const { deviceTranslator } = useServices();
  const openLink = useOpenLink();
  if (deviceTranslator.engine !== 'google') return null;

  return (
    <Section title="On-device translation" note={DISCLAIMER}>
      <Card>
        <ListRow
          title="Powered by Google Translate"
          trailing={<Icon icon={ExternalLink} size={18} color="onSurfaceVariant" />}
          onPress={() => openLink('https://translate.google.com')}
        />
      </Card>
    </Section>
  );
}
