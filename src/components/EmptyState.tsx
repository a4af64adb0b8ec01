import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../theme/layout';
import {AppText} from './AppText';
import {
  SpotIllustration,
  type IllustrationName,
} from './illustrations/SpotIllustration';
import {useIsCompactWindow} from './screenLayout';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** A centred illustration and message. `children` are the actions. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const height = useIsCompactWindow() ? 140 : 224;
  return (
    <View style={styles.state}>
      <SpotIllustration name={illustration} height={height} />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {flexGrow: 1, justifyContent: 'center', gap: 6, padding: layout.gap},
  title: {marginTop: layout.gap},
  actions: {marginTop: 16, gap: 8},
});
