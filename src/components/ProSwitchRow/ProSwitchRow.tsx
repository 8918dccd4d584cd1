import type { ComponentProps, ReactNode } from 'react';
import { useIsProUnlocked } from '../../hooks/useIsProUnlocked';
import { LockedRow } from '../LockedRow';
import { SwitchRow } from '../SwitchRow';

/** A switch that is locked on the free tier. */
export function ProSwitchRow(props: ComponentProps<typeof SwitchRow>): ReactNode {
  const isProUnlocked = useIsProUnlocked();
  if (isProUnlocked) return <SwitchRow {...props} />;
  return <LockedRow icon={props.icon} title={props.title} subtitle={props.subtitle} />;
}
