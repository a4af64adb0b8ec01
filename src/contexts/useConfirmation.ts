import {useCallback, useRef} from 'react';
import type {Dialogs} from '../services/types';
import {useServices} from './ServicesContext';

/** As `confirmAction`, but resolves to false while its dialog is already open. */
export function useConfirmation(): Dialogs['confirmAction'] {
  const {dialogs} = useServices();
  const isOpen = useRef(false);

  return useCallback(
    async confirmation => {
      if (isOpen.current) {
        return false;
      }
      isOpen.current = true;
      const isConfirmed = await dialogs.confirmAction(confirmation);
      isOpen.current = false;
      return isConfirmed;
    },
    [dialogs],
  );
}
