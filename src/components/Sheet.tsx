import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Fill, Row} from './Row';

interface SheetProps extends PropsWithChildren {
  title: string;
  closeLabel: 'Done' | 'Cancel';
}

/** The content of a native form sheet, which takes this view's height. */
export function Sheet({title, closeLabel, children}: SheetProps): ReactNode {
  const navigation = useNavigation();
  const {colors} = useTheme();
  return (
    <View
      testID="sheet"
      collapsable={false}
      style={[styles.sheet, {backgroundColor: colors.sheet}]}>
      <Row>
        <Fill>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </Fill>
        <Button variant="text" label={closeLabel} onPress={navigation.goBack} />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {gap: layout.gap, padding: layout.margin},
});
