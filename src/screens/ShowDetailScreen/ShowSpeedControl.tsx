import type { ReactNode } from 'react';
import { SpeedControl } from '../../components/SpeedControl';
import type { Show } from '../../database/repositories/showRepository';
import { useShowSpeedMutation } from '../../queries/showQueries';

export function ShowSpeedControl({ show }: { show: Show }): ReactNode {
  const update = useShowSpeedMutation(show.id);
  const speed = update.isPending ? update.variables : show.speed;
  return <SpeedControl title="Speed for this show" speed={speed} onChange={update.mutate} />;
}
