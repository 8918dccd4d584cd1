import type { ReactNode } from 'react';
import { SERVICES, type ServiceType } from '../../sync/serviceTypes';
import { Artwork } from '../Artwork';

/** A sync service's monogram, at the size of a row's icon. */
export function ServiceArtwork({ type }: { type: ServiceType }): ReactNode {
  return <Artwork name={SERVICES[type].name} imageUrl={null} size={40} />;
}
