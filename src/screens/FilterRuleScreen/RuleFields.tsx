import type { ReactNode } from 'react';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import type { FilterRuleDraft } from '../../database/repositories/filterRuleRepository';
import { ACTION_OPTIONS, FIELD_OPTIONS, OPERATOR_OPTIONS } from '../../filters/ruleLabels';

interface RuleFieldsProps {
  rule: FilterRuleDraft;
  errorMessage: string | null;
  onChange: (changes: Partial<FilterRuleDraft>) => void;
}

const ACTION_NOTES = {
  hide: 'Hidden stories return if you delete the rule.',
  markRead: 'A story that you mark unread again stays unread.',
};

function getHint({ field, op, value }: FilterRuleDraft): string {
  const sentences = [
    op === 'regex' ? 'Capitals are ignored.' : 'Capitals and accents are ignored.',
    op !== 'regex' && value !== value.trim() && 'A space at either end marks the edge of a word.',
    field === 'title' && op === 'notContains' && 'This reads the title before any translation.',
    field === 'content' && 'Content is the text in the feed, which may be an excerpt.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function RuleFields({ rule, errorMessage, onChange }: RuleFieldsProps): ReactNode {
  const isRegex = rule.op === 'regex';
  return (
    <>
      <Section title="If a story’s">
        <SegmentedControl
          segments={FIELD_OPTIONS}
          value={rule.field}
          onChange={(field) => onChange({ field })}
        />
        <SegmentedControl
          segments={OPERATOR_OPTIONS}
          value={rule.op}
          onChange={(op) => onChange({ op })}
        />
      </Section>
      <TextField
        label={isRegex ? 'Pattern' : 'Word or phrase'}
        placeholder={isRegex ? '^(live|video):' : 'sponsored'}
        value={rule.value}
        hint={getHint(rule)}
        errorMessage={errorMessage}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(value) => onChange({ value })}
      />
      <Section title="Then" note={ACTION_NOTES[rule.action]}>
        <SegmentedControl
          segments={ACTION_OPTIONS}
          value={rule.action}
          onChange={(action) => onChange({ action })}
        />
      </Section>
    </>
  );
}
