import type { ComponentProps, ReactNode } from 'react';
import { LockedRow } from '../../../components/LockedRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useIsProUnlocked } from '../../../hooks/useIsProUnlocked';

/** A switch that is locked on the free tier. */
export function ProSwitchRow(props: ComponentProps<typeof SwitchRow>): ReactNode {
  const isProUnlocked = useIsProUnlocked();
  if (isProUnlocked) return <SwitchRow {...props} />;
  return <LockedRow icon={props.icon} title={props.title} subtitle={props.subtitle} />;
}
