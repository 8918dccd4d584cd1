import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { LockedRow } from '../../components/LockedRow';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Section } from '../../components/Section';
import { useIsProUnlocked } from '../../hooks/useIsProUnlocked';
import type { ScreenProps } from '../../types';
import { SelectionForm } from './SelectionForm';
import { SummaryList } from './SummaryList';
import { WeekForm } from './WeekForm';

export function SummariesScreen({ route }: ScreenProps<'Summaries'>): ReactNode {
  const isProUnlocked = useIsProUnlocked();
  const form = route.params ? <SelectionForm {...route.params} /> : <WeekForm />;
  return (
    <Screen>
      <AppBar title="Summaries" />
      <ScrollColumn>
        <Section title="New summary">
          {isProUnlocked ? (
            form
          ) : (
            <Card>
              <LockedRow
                icon={Sparkles}
                title="Summarize with AI"
                subtitle="Hear one story, or a week of news, in a few minutes"
              />
            </Card>
          )}
        </Section>
        <SummaryList />
      </ScrollColumn>
    </Screen>
  );
}
