import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SpeedControl } from '../../components/SpeedControl';
import { type Show, updateShowPrefs } from '../../database/repositories/showRepository';
import { useServices } from '../../hooks/useServices';

export function ShowSpeedControl({ show }: { show: Show }): ReactNode {
  const { database } = useServices();
  const update = useMutation({
    mutationFn: (speed: number) => updateShowPrefs(database, show.id, { speed }),
  });
  const speed = update.isPending ? update.variables : show.speed;
  return <SpeedControl title="Speed for this show" speed={speed} onChange={update.mutate} />;
}
