import { act, renderHook } from '@testing-library/react-native';
import { useListAnchor } from '@/screens/schedule/useListAnchor';

const ROW_HEIGHT = 100;
const ANCHOR_INDEX = 7;

/** Starts a jump on a mock list, whose scrollToIndex stays pending until `finishScroll`. */
function startJump() {
  let resolveScroll;
  const list = {
    getLayout: (index) => ({ y: index * ROW_HEIGHT }),
    scrollToIndex: () => new Promise((resolve) => (resolveScroll = resolve)),
    scrollToOffset: jest.fn(),
  };
  const { result } = renderHook(() => useListAnchor({ current: list }, 'today', ANCHOR_INDEX));
  result.current.onCommitLayoutEffect();
  return { list, listProps: result.current, finishScroll: () => act(async () => resolveScroll()) };
}

test("a jump ends by correcting the list to its row's measured offset", async () => {
  const { list, finishScroll } = startJump();

  await finishScroll();

  expect(list.scrollToOffset).toHaveBeenCalledWith({ offset: 700, animated: false });
});

test('a touch during a jump cancels its remaining corrections', async () => {
  const { list, listProps, finishScroll } = startJump();

  listProps.onTouchStart();
  listProps.onCommitLayoutEffect();
  await finishScroll();

  expect(list.scrollToOffset).not.toHaveBeenCalled();
});
