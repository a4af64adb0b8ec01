import {useState, type ReactNode} from 'react';
import {Button, type ButtonProps} from './Button';

interface AsyncButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  /** Must not reject. */
  onPress(): Promise<unknown>;
}

/** Shows a spinner, and ignores taps, until `onPress` has resolved. */
export function AsyncButton({
  onPress,
  ...buttonProps
}: AsyncButtonProps): ReactNode {
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(): Promise<void> {
    setIsBusy(true);
    await onPress();
    setIsBusy(false);
  }

  return <Button {...buttonProps} isBusy={isBusy} onPress={runAction} />;
}
