import { useLayoutEffect, useState } from 'react';

/**
 * Returns `value` once a render with it has committed, through a synchronous update before paint.
 * An interruptible render therefore never sees a new result. While `isPaused`, the result is kept.
 */
export function useCommittedValue<Value extends object>(value: Value, isPaused: boolean): Value {
  const [committedValue, setCommittedValue] = useState(value);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The second render is the purpose.
    if (!isPaused) setCommittedValue(value);
  }, [value, isPaused]);
  return committedValue;
}
