import {usePreventRemove, useRoute} from '@react-navigation/native';
import {useRootNavigation} from '../navigation/useRootNavigation';
import type {Confirmation} from '../services/types';
import {useConfirmation} from './useConfirmation';

/** While `isRequired`, closing the screen in any way needs a confirmation. */
export function useLeaveConfirmation(
  isRequired: boolean,
  confirmation: Confirmation,
): void {
  const navigation = useRootNavigation();
  const {key} = useRoute();
  const confirmAction = useConfirmation();

  /** False when a finished save has closed the screen under the dialog. */
  function isScreenOpen(): boolean {
    return navigation.getState().routes.some(route => route.key === key);
  }

  usePreventRemove(isRequired, async ({data}) => {
    if ((await confirmAction(confirmation)) && isScreenOpen()) {
      navigation.dispatch(data.action);
    }
  });
}
