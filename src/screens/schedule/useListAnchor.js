// Opens a FlashList at a given row, whatever the heights of the rows above it.
import { useRef, useState } from 'react';

/**
 * Returns props for the list, which then puts row `topIndex` at the top once for each value
 * of `anchorKey`, so a later change of `topIndex` does not move the list under the shopper's thumb.
 */
export function useListAnchor(listRef, anchorKey, topIndex) {
  const jumpRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);

  async function startJump() {
    const jump = { anchorKey, index: topIndex, isRunning: topIndex > 0 };
    jumpRef.current = jump;
    if (topIndex <= 0) {
      listRef.current.scrollToTop({ animated: false });
      return;
    }
    await listRef.current.scrollToIndex({ index: topIndex, animated: false });
    // A phone clamps an offset that arrives before the native view has the list's new height.
    if (jumpRef.current === jump && jump.isRunning) correctOffset(topIndex);
    jump.isRunning = false;
  }

  // scrollToIndex resolves 200 ms after the row is shown, and a later correction would undo a swipe.
  function cancelJump() {
    if (jumpRef.current) jumpRef.current.isRunning = false;
  }

  // During scrollToIndex, FlashList does not correct the offset for rows that it measures above.
  function correctOffset(index) {
    const layout = listRef.current?.getLayout(index);
    if (layout) listRef.current.scrollToOffset({ offset: layout.y, animated: false });
  }

  function applyAnchor() {
    if (jumpRef.current?.anchorKey !== anchorKey) startJump();
    else if (jumpRef.current.isRunning) correctOffset(jumpRef.current.index);
  }

  return {
    // Spares the first render the rows above.
    initialScrollIndex: topIndex > 0 && !isLoaded ? topIndex : undefined,
    onLoad: () => setIsLoaded(true),
    onCommitLayoutEffect: applyAnchor,
    onTouchStart: cancelJump,
  };
}
