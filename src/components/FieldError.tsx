import type {ReactNode} from 'react';
import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';

interface FieldErrorProps {
  message: string;
  align?: 'center';
}

export function FieldError({message, align}: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="captionStrong" color="loss" align={align}>
      {message}
    </AppText>
  );
}
