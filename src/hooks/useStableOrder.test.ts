import { act, renderHook } from '@testing-library/react-native';

import { useStableOrder } from './useStableOrder';

// An item is its key followed by a revision, such as "a1".
const getKey = (item) => item[0];

async function renderTouchedList() {
  const { result, rerender } = await renderHook(
    ({ items, resetKey = '' }) => useStableOrder(items, getKey, resetKey),
    { initialProps: { items: ['a1', 'b1'] } },
  );
  await act(() => result.current.interactionProps.onTouchStart());
  return { result, rerender };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['contents update in position', ['b2', 'a1'], ['a1', 'b2']],
  ['an insertion above a row waits', ['c1', 'a1', 'b1'], ['a1', 'b1']],
  ['an insertion at the end appears', ['a1', 'b1', 'c1'], ['a1', 'b1', 'c1']],
  ['a removed item leaves', ['b1'], ['b1']],
])('during a touch, %s', async (_, items, expected) => {
  const { result, rerender } = await renderTouchedList();
  await rerender({ items });
  expect(result.current.orderedItems).toEqual(expected);
});

test('the new order applies shortly after the touch ends', async () => {
  const { result, rerender } = await renderTouchedList();
  await rerender({ items: ['b2', 'a1'] });
  await act(() => result.current.interactionProps.onTouchEnd());
  await act(() => jest.advanceTimersByTime(1000));
  expect(result.current.orderedItems).toEqual(['a1', 'b2']);
  await act(() => jest.advanceTimersByTime(500));
  expect(result.current.orderedItems).toEqual(['b2', 'a1']);
});

test('a touch whose end is lost does not hold the order forever', async () => {
  const { result, rerender } = await renderTouchedList();
  await rerender({ items: ['b2', 'a1'] });
  await act(() => jest.advanceTimersByTime(10_000));
  expect(result.current.orderedItems).toEqual(['b2', 'a1']);
});

test('a filter change applies during a touch', async () => {
  const { result, rerender } = await renderTouchedList();
  await rerender({ items: ['b1', 'a1'], resetKey: 'closest' });
  expect(result.current.orderedItems).toEqual(['b1', 'a1']);
});
