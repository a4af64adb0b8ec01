import {useLayoutEffect} from 'react';
import {useLeaveConfirmation} from './useLeaveConfirmation';

interface TransferScreenOptions {
  isRunning: boolean;
  /** Both must be stable. */
  clearResult(): void;
  cancelTransfer(): void;
}

/**
 * Cancels an import, backup or restore when its screen closes, so that it never
 * runs concurrently with a recording or with "Delete all data".
 */
export function useTransferScreen({
  isRunning,
  clearResult,
  cancelTransfer,
}: TransferScreenOptions): void {
  useLeaveConfirmation(isRunning, {
    title: 'Stop and leave?',
    message: 'Nothing that is already on this iPhone is lost.',
    confirmLabel: 'Stop',
  });

  useLayoutEffect(() => {
    clearResult();
    return cancelTransfer;
  }, [clearResult, cancelTransfer]);
}
