import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useRootNavigation} from '../navigation/useRootNavigation';
import {useLeaveConfirmation} from './useLeaveConfirmation';

interface FormSubmissionOptions {
  /** When true, leaving the screen needs a confirmation. */
  hasUnsavedText: boolean;
  saveForm(): Promise<void>;
  onSaved(): void;
}

interface FormSubmission {
  /** Saves once, however often it is called. A failed save can be repeated. */
  submitForm(): void;
  isSaving: boolean;
  hasFailed: boolean;
}

export function useFormSubmission({
  hasUnsavedText,
  saveForm,
  onSaved,
}: FormSubmissionOptions): FormSubmission {
  const navigation = useRootNavigation();
  const [status, setStatus] = useState<
    'editing' | 'saving' | 'saved' | 'failed'
  >('editing');
  // A ref, because a second tap can arrive before the next render.
  const isLocked = useRef(false);

  useLeaveConfirmation(hasUnsavedText && status !== 'saved', {
    title: 'Discard your changes?',
    message: 'The name you typed hasn’t been saved.',
    confirmLabel: 'Discard',
  });

  // `onSaved` navigates, so it runs after the render that disables the
  // confirmation, and not if the screen was closed during the save.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (status === 'saved' && navigation.isFocused()) {
      handleSaved();
    }
  }, [status, navigation]);

  async function submitForm(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setStatus('saving');
    try {
      await saveForm();
      setStatus('saved');
    } catch {
      isLocked.current = false;
      setStatus('failed');
    }
  }

  return {
    submitForm,
    isSaving: status === 'saving',
    hasFailed: status === 'failed',
  };
}
