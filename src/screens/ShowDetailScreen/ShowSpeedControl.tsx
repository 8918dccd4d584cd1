import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SpeedControl } from '../../components/SpeedControl';
import { type Show, updateShowPrefs } from '../../database/repositories/showRepository';
import { useServices } from '../../hooks/useServices';

export function ShowSpeedControl({ show }: { show: Show }): ReactNode {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const update = useMutation({
    mutationFn: (speed: number) => updateShowPrefs(database, show.id, { speed }),
    // Stays pending until `show` has reloaded, so that the next press does not step from a stale speed.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['show', show.id] }),
  });
  const speed = update.isPending ? update.variables : show.speed;
  return <SpeedControl title="Speed for this show" speed={speed} onChange={update.mutate} />;
}
