import { act, render, renderHook } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';

import { useCommittedValue } from './useCommittedValue';

const INITIAL_ROWS = ['a', 'b'];
const NEXT_ROWS = ['a'];

function renderCommittedValue() {
  return renderHook(({ rows, isPaused }) => useCommittedValue(rows, isPaused), {
    initialProps: { rows: INITIAL_ROWS, isPaused: false },
  });
}

test('returns a value that has committed', async () => {
  const { result, rerender } = await renderCommittedValue();
  await rerender({ rows: NEXT_ROWS, isPaused: false });
  expect(result.current).toBe(NEXT_ROWS);
});

test('keeps the previous value while paused', async () => {
  const { result, rerender } = await renderCommittedValue();
  await rerender({ rows: NEXT_ROWS, isPaused: true });
  expect(result.current).toBe(INITIAL_ROWS);
});

test('never returns the value of a render that does not commit', async () => {
  const pendingPromise = new Promise(() => {});
  const onRender = jest.fn();
  function SuspendingList() {
    const [rows, setRows] = useState(INITIAL_ROWS);
    onRender(useCommittedValue(rows, false), setRows);
    return rows === NEXT_ROWS ? use(pendingPromise) : null;
  }
  await render(
    <Suspense>
      <SuspendingList />
    </Suspense>,
  );
  const [, setRows] = onRender.mock.lastCall;
  onRender.mockClear();

  await act(async () => startTransition(() => setRows(NEXT_ROWS)));

  expect(new Set(onRender.mock.calls.map(([rows]) => rows))).toEqual(new Set([INITIAL_ROWS]));
});
