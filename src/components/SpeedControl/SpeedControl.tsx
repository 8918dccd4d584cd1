import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactNode, useState } from 'react';
import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { formatSpeed } from '../../playback/formatPlayback';
import { Chip } from '../Chip';
import { SpeedSheet } from '../SpeedSheet';

/** Shows and changes the speed of the current item. */
export function SpeedControl({ hasIcon = false }: { hasIcon?: boolean }): ReactNode {
  const { playback } = useServices();
  const speed = usePlayback((state) => state.speed);
  const showTitle = usePlayback(({ currentItem }) =>
    currentItem?.refType === 'episode' ? currentItem.sourceTitle : null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        icon={hasIcon ? Gauge : undefined}
        label={formatSpeed(speed)}
        accessibilityLabel={`Speed, ${formatSpeed(speed)}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SpeedSheet
          title={showTitle === null ? 'Reading speed' : `Speed of ${showTitle}`}
          speed={speed}
          onChange={playback.setSpeed}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
