import type {ReactNode} from 'react';
import {Button, type ButtonProps} from './Button';
import {useAsyncAction} from './useAsyncAction';

interface AsyncButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  /** Must not reject. */
  onPress(): Promise<unknown>;
}

/** Shows a spinner, and ignores taps, until `onPress` has resolved. */
export function AsyncButton({
  onPress,
  ...buttonProps
}: AsyncButtonProps): ReactNode {
  const {runAction, isPending} = useAsyncAction(onPress);
  return <Button {...buttonProps} isBusy={isPending} onPress={runAction} />;
}
