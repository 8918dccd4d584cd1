import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip';
import { SpeedSheet } from '../../components/SpeedSheet';
import { setShowSpeed } from '../../database/repositories/episodeProgressRepository';
import type { Show } from '../../database/repositories/showRepository';
import { useServices } from '../../hooks/useServices';
import { formatSpeed } from '../../playback/formatPlayback';

export function ShowSpeedChip({ show }: { show: Show }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = formatSpeed(show.speed);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Speed for this show, ${label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ShowSpeedSheet show={show} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function ShowSpeedSheet({ show, onClose }: { show: Show; onClose: () => void }): ReactNode {
  const { database } = useServices();
  const change = useMutation({
    mutationFn: (speed: number) => setShowSpeed(database, show.id, speed),
  });
  // The last requested speed is shown, so that quick presses step from it and not from a stale one.
  const speed = change.variables ?? show.speed;
  return (
    <SpeedSheet
      title="Speed for this show"
      speed={speed}
      onChange={change.mutate}
      onClose={onClose}
    />
  );
}
