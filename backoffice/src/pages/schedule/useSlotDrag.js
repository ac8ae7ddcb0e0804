// Dragging a card moves its slot; dragging its lower edge changes the end.
import { DAY_MS, MINUTE_MS } from '@showcart/domain';
import { useState } from 'react';

const SNAP_MS = 10 * MINUTE_MS;

/**
 * Returns the slot's `period` in its own column under the current drag, the `dayOffset` in columns
 * and the card's event handlers. A click or a drop calls `onSelect` with the resulting period.
 */
export function useSlotDrag({ startAt, endAt }, onSelect) {
  const [drag, setDrag] = useState(null);
  const { isResize = false, dayOffset = 0, offsetMs = 0 } = drag ?? {};
  const period = { startAt: isResize ? startAt : startAt + offsetMs, endAt: endAt + offsetMs };

  function startDrag({ button, pointerType, pointerId, currentTarget, target, clientX, clientY }) {
    // A touch scrolls the board.
    if (button !== 0 || pointerType === 'touch') return;
    currentTarget.setPointerCapture(pointerId);
    const column = currentTarget.closest('[role=group]').getBoundingClientRect();
    setDrag({
      isResize: 'resizeHandle' in target.dataset,
      originX: clientX,
      originY: clientY,
      column,
    });
  }

  function updateDrag({ buttons, clientX, clientY }) {
    if (!drag) return;
    // A context menu ends a press without a click.
    if (buttons === 0) return setDrag(null);
    const draggedMs = ((clientY - drag.originY) / drag.column.height) * DAY_MS;
    const nextOffsetMs = Math.round(draggedMs / SNAP_MS) * SNAP_MS;
    if (isResize && endAt + nextOffsetMs <= startAt) return;
    const nextDayOffset = isResize ? 0 : Math.round((clientX - drag.originX) / drag.column.width);
    setDrag({ ...drag, offsetMs: nextOffsetMs, dayOffset: nextDayOffset });
  }

  function finishDrag() {
    const dayOffsetMs = dayOffset * DAY_MS;
    onSelect({ startAt: period.startAt + dayOffsetMs, endAt: period.endAt + dayOffsetMs });
    setDrag(null);
  }

  return {
    period,
    dayOffset,
    isDragging: offsetMs !== 0 || dayOffset !== 0,
    handlers: {
      onPointerDown: startDrag,
      onPointerMove: updateDrag,
      onPointerCancel: () => setDrag(null),
      onClick: finishDrag,
    },
  };
}
