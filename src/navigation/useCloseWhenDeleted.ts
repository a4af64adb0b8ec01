import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useRootNavigation} from './useRootNavigation';

/** Closes the screen once its record is deleted and no screen is above it. */
export function useCloseWhenDeleted(isDeleted: boolean): void {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);
}
