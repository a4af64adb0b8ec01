import type {ReactNode} from 'react';
import {Banner} from './Banner';
import {SAVE_ERROR_MESSAGE, SAVE_ERROR_TITLE} from './Toasts';

export function SaveErrorBanner(): ReactNode {
  return (
    <Banner
      isAnnounced
      tone="warning"
      icon="alert"
      title={SAVE_ERROR_TITLE}
      message={SAVE_ERROR_MESSAGE}
    />
  );
}
