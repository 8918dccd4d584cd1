import Globe from 'lucide-react-native/icons/globe';
import Podcast from 'lucide-react-native/icons/podcast';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { RowLayout } from '../../components/RowLayout';
import { Section } from '../../components/Section';
import { AddressForm } from './AddressForm';

export function UrlTab(): ReactNode {
  return (
    <>
      <AddressForm
        label="Site or feed address"
        placeholder="example.com"
        hint="You’ll see a preview before you follow it."
        inputMode="url"
        submitLabel="Find feed"
      />
      <Section title="What you can add">
        <Card>
          <RowLayout
            icon={Globe}
            title="A site or blog"
            subtitle="Earshot finds its feed for you"
          />
          <RowLayout icon={Rss} title="A feed" subtitle="RSS, Atom or JSON Feed" />
          <RowLayout icon={Podcast} title="A podcast" subtitle="Its episodes appear in Podcasts" />
        </Card>
      </Section>
    </>
  );
}
