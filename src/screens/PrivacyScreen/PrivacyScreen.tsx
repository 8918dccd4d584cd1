import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { RowLayout } from '../../components/RowLayout';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { DISCLOSURE_SECTIONS } from './disclosures';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Privacy" />
      <ScrollColumn>
        <Card layout="padded">
          <Text variant="sheetTitle">Your library lives on this device</Text>
          <Text color="onSurfaceVariant">
            Earshot has no account, no analytics and no advertising network. This is what leaves
            your device, and when.
          </Text>
        </Card>
        {DISCLOSURE_SECTIONS.map(({ title, disclosures }) => (
          <Section key={title} title={title}>
            <Card>
              {disclosures.map((disclosure) => (
                <RowLayout key={disclosure.title} {...disclosure} />
              ))}
            </Card>
          </Section>
        ))}
      </ScrollColumn>
    </Screen>
  );
}
