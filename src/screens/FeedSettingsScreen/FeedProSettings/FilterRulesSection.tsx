import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { LockedRow } from '../../../components/LockedRow';
import { QueryContent } from '../../../components/QueryContent';
import { Section } from '../../../components/Section';
import { useIsProUnlocked } from '../../../hooks/useIsProUnlocked';
import { useFilterRulesQuery } from '../../../queries/filterRuleQueries';
import { FilterRuleRow } from './FilterRuleRow';

const ADD_ROW = { icon: Plus, title: 'Add a rule', subtitle: 'Hide stories or mark them read' };
const LOCKED_NOTE = 'Rules are paused, and catch up when you unlock PRO.';

export function FilterRulesSection({ feedId }: { feedId: number }): ReactNode {
  const navigation = useNavigation();
  const isProUnlocked = useIsProUnlocked();
  const rulesQuery = useFilterRulesQuery(feedId);
  const hasPausedRules = !isProUnlocked && Boolean(rulesQuery.data?.length);

  return (
    <Section title="Filter rules" note={hasPausedRules ? LOCKED_NOTE : undefined}>
      <QueryContent query={rulesQuery} skeleton={null}>
        {(rules) => (
          <Card>
            {rules.map((rule) => (
              <FilterRuleRow key={rule.id} rule={rule} />
            ))}
            {isProUnlocked ? (
              <ListRow {...ADD_ROW} onPress={() => navigation.navigate('FilterRule', { feedId })} />
            ) : (
              <LockedRow {...ADD_ROW} />
            )}
          </Card>
        )}
      </QueryContent>
    </Section>
  );
}
