import {useRef, useState, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {useCardSurface} from './Card';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const DELETE_ACTIONS = [{name: 'delete', label: 'Delete'}];

interface SwipeableCardProps extends PropsWithChildren {
  label: string;
  onPress(): void;
  /** Resolves once the deletion is confirmed or cancelled. */
  onDelete(): Promise<unknown>;
}

/** A list card that reveals Delete on a swipe, or as a VoiceOver action. */
export function SwipeableCard({
  label,
  onPress,
  onDelete,
  children,
}: SwipeableCardProps): ReactNode {
  const {colors} = useTheme();
  const surface = useCardSurface();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  async function deleteAndClose(): Promise<void> {
    await onDelete();
    swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <Touchable
          aria-label="Delete"
          aria-hidden={!isRevealed}
          onPress={deleteAndClose}
          style={[styles.action, {backgroundColor: colors.dangerFill}]}>
          <Icon name="trash-can" color="onFill" />
          <AppText variant="captionStrong" color="onFill">
            Delete
          </AppText>
        </Touchable>
      )}>
      {/* The opaque layer keeps Delete from showing through a pressed card. */}
      <View style={surface}>
        <Touchable
          aria-label={label}
          accessibilityActions={DELETE_ACTIONS}
          onAccessibilityAction={deleteAndClose}
          onPress={isRevealed ? undefined : onPress}>
          {children}
        </Touchable>
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'visible'},
  action: {
    width: 84,
    marginLeft: 8,
    borderRadius: layout.cardRadius,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
