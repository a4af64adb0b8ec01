import type {Confirmation, Dialogs} from '../../src/services/types';

export interface FakeDialogs extends Dialogs {
  confirmations: Confirmation[];
  /** The user's answer to later confirmations; initially true. */
  setConfirmationAnswer(isConfirmed: boolean): void;
}

export function createFakeDialogs(): FakeDialogs {
  const confirmations: FakeDialogs['confirmations'] = [];
  let confirmationAnswer = true;

  return {
    confirmations,
    setConfirmationAnswer(isConfirmed) {
      confirmationAnswer = isConfirmed;
    },
    async confirmAction(confirmation) {
      confirmations.push(confirmation);
      return confirmationAnswer;
    },
  };
}
