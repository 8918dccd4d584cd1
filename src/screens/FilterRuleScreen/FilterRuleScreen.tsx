import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useFilterRulesQuery } from '../../queries/filterRuleQueries';
import type { ScreenProps } from '../../types';
import { RuleForm } from './RuleForm';

const NEW_RULE = { field: 'title', op: 'contains', value: '', action: 'hide' } as const;

export function FilterRuleScreen({ route }: ScreenProps<'FilterRule'>): ReactNode {
  const { feedId, ruleId } = route.params;
  const rulesQuery = useFilterRulesQuery(feedId);
  return (
    <Screen>
      {!rulesQuery.isSuccess && <AppBar />}
      <QueryContent query={rulesQuery}>
        {(rules) => (
          <RuleForm
            initialRule={rules.find(({ id }) => id === ruleId) ?? { ...NEW_RULE, feedId }}
            storedRules={rules}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
