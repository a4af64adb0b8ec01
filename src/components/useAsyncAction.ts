import {useRef, useState} from 'react';

interface AsyncAction {
  /** Does nothing while an earlier call is pending. */
  runAction(): Promise<void>;
  isPending: boolean;
}

/** `action` must not reject. */
export function useAsyncAction(action: () => Promise<unknown>): AsyncAction {
  const [isPending, setIsPending] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const isLocked = useRef(false);

  async function runAction(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsPending(true);
    await action();
    isLocked.current = false;
    setIsPending(false);
  }

  return {runAction, isPending};
}
