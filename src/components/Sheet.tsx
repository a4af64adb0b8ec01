import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Fill, Row} from './Row';

const MAX_BODY_HEIGHT_FRACTION = 0.68;

interface SheetProps extends PropsWithChildren {
  title: string;
  closeLabel: 'Done' | 'Cancel';
}

/** For the scroll view or list that is the body of a `SheetFrame`. */
export function useSheetBodyProps(): ScrollViewProps {
  return {
    style: {maxHeight: useWindowDimensions().height * MAX_BODY_HEIGHT_FRACTION},
    contentContainerStyle: styles.body,
    alwaysBounceVertical: false,
    keyboardShouldPersistTaps: 'handled',
  };
}

/**
 * The content of a native form sheet, which takes this view's height. The view
 * is not collapsable, because react-native-screens resizes a scroll view that
 * is the sheet's direct child.
 */
export function SheetFrame({
  title,
  closeLabel,
  children,
}: SheetProps): ReactNode {
  const navigation = useNavigation();
  const {colors} = useTheme();
  return (
    <View
      testID="sheet"
      collapsable={false}
      style={{backgroundColor: colors.sheet}}>
      <Row collapsable={false} style={styles.header}>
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

/** A sheet whose body scrolls when large text makes it too tall. */
export function Sheet({children, ...frameProps}: SheetProps): ReactNode {
  const bodyProps = useSheetBodyProps();
  return (
    <SheetFrame {...frameProps}>
      <ScrollView {...bodyProps}>{children}</ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: {padding: layout.margin, paddingBottom: 6},
  body: {gap: layout.gap, padding: layout.margin, paddingTop: 6},
});
