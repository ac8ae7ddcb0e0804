// Keyboard behaviour of dialogs and panels that are open while mounted, and may be nested.
import { useWindowEvent } from '@mantine/hooks';
import { pull } from 'es-toolkit';
import { useEffect, useId, useState } from 'react';

const openOverlayIds = [];

/** Escape reaches only the topmost overlay, and unmounting returns the focus to its opener. */
export function useOverlay(onEscape) {
  const id = useId();
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    openOverlayIds.push(id);
    return () => {
      pull(openOverlayIds, [id]);
      opener.focus({ preventScroll: true });
    };
  }, [id, opener]);

  function handleKeyDown(event) {
    // Mantine marks an input whose open dropdown handles Escape itself.
    const isHandled = event.defaultPrevented || event.target.dataset.mantineStopPropagation;
    if (event.key !== 'Escape' || event.isComposing || isHandled || openOverlayIds.at(-1) !== id)
      return;
    event.preventDefault();
    onEscape?.();
  }

  useWindowEvent('keydown', handleKeyDown, { capture: true });
}
