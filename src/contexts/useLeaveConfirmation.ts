import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {Confirmation} from '../services/types';
import {useServices} from './ServicesContext';

/** While `isRequired`, closing the screen in any way asks first. */
export function useLeaveConfirmation(
  isRequired: boolean,
  confirmation: Confirmation,
): void {
  const navigation = useNavigation();
  const {dialogs} = useServices();

  usePreventRemove(isRequired, async ({data}) => {
    if (await dialogs.confirmAction(confirmation)) {
      navigation.dispatch(data.action);
    }
  });
}
