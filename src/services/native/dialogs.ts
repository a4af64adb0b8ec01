import {Alert} from 'react-native';
import type {Dialogs} from '../types';

export const dialogs: Dialogs = {
  confirmAction: ({title, message, confirmLabel}) =>
    new Promise(resolve => {
      Alert.alert(title, message, [
        {text: 'Cancel', style: 'cancel', onPress: () => resolve(false)},
        {
          text: confirmLabel,
          style: 'destructive',
          onPress: () => resolve(true),
        },
      ]);
    }),
};
