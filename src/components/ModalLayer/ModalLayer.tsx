import { type ReactNode, use, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { HostIdContext, type LayerContent, upsertLayer } from './layerStack';

/** Covers the window while it is mounted, and during its exit. `ModalHost` renders its children. */
export function ModalLayer(content: LayerContent): ReactNode {
  const id = useId();
  const hostId = use(HostIdContext);
  useBackButton(content.onClose);
  useLayoutEffect(() => upsertLayer({ id, hostId, content }), [id, hostId, content]);
  useLayoutEffect(() => () => upsertLayer({ id, hostId, content: null }), [id, hostId]);
  // This runs before `ModalHost` mounts the children, so a field with `autoFocus` keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}
