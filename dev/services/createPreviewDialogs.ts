import type {StoreApi} from 'zustand/vanilla';
import type {Dialogs} from '../../src/services/types';
import type {Outputs} from '../device/types';
import {showSystemAlert} from './showSystemAlert';

export function createPreviewDialogs(outputs: StoreApi<Outputs>): Dialogs {
  return {
    confirmAction: ({title, message, confirmLabel}) =>
      showSystemAlert(outputs, title, message, [
        {label: 'Cancel', value: false},
        {label: confirmLabel, value: true, isDestructive: true},
      ]),
  };
}
