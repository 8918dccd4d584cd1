import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetting } from '../../hooks/useSetting';

const LAYOUTS = [
  { value: 'magazine', label: 'Magazine' },
  { value: 'standard', label: 'Standard' },
  { value: 'compact', label: 'Compact' },
] as const;

const ORDERS = [
  { value: 'newest', label: 'Newest first' },
  { value: 'oldest', label: 'Oldest first' },
] as const;

export function ListOptionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [layout, setLayout] = useSetting('homeLayout');
  const [isOldestFirst, setIsOldestFirst] = useSetting('isOldestFirst');
  const [marksReadOnScroll, setMarksReadOnScroll] = useSetting('marksReadOnScroll');

  return (
    <Sheet title="Layout and order" layout="padded" onClose={onClose}>
      <SegmentedControl segments={LAYOUTS} value={layout} onChange={setLayout} />
      <SegmentedControl
        segments={ORDERS}
        value={isOldestFirst ? 'oldest' : 'newest'}
        onChange={(order) => setIsOldestFirst(order === 'oldest')}
      />
      <Card>
        <SwitchRow
          title="Mark read on scroll"
          subtitle="When a story leaves the top of the list"
          value={marksReadOnScroll}
          onChange={setMarksReadOnScroll}
        />
      </Card>
    </Sheet>
  );
}
