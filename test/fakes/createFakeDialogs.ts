import type {Confirmation, Dialogs} from '../../src/services/types';

export interface FakeDialogs extends Dialogs {
  confirmations: Confirmation[];
  messages: {title: string; message: string}[];
  /** The user's answer to later confirmations; initially true. */
  setConfirmationAnswer(isConfirmed: boolean): void;
}

export function createFakeDialogs(): FakeDialogs {
  const confirmations: FakeDialogs['confirmations'] = [];
  const messages: FakeDialogs['messages'] = [];
  let confirmationAnswer = true;

  return {
    confirmations,
    messages,
    setConfirmationAnswer(isConfirmed) {
      confirmationAnswer = isConfirmed;
    },
    async confirmAction(confirmation) {
      confirmations.push(confirmation);
      return confirmationAnswer;
    },
    showMessage(title, message) {
      messages.push({title, message});
    },
  };
}
