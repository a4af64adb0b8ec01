import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {useTasks} from '../contexts/TasksContext';
import {useSettings} from '../contexts/useSettings';
import {CHARACTERS, type Character} from '../domain/models';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {useCardSurface} from './Card';
import {CHARACTER_PROFILES, CharacterAvatar} from './CharacterAvatar';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {useGridItemStyle} from './useGridItemStyle';

interface CharacterGridProps {
  value: Character;
  onChange(character: Character): void;
}

/** Tapping a character selects it and plays its voice. */
export function CharacterGrid({
  value,
  onChange,
}: CharacterGridProps): ReactNode {
  const {colors} = useTheme();
  const surface = useCardSurface();
  const gridItem = useGridItemStyle();
  const {haptics} = useServices();
  const {audioQueue} = useTasks();
  const volume = useSettings().maxVolume;

  function selectCharacter(character: Character): void {
    haptics.playHaptic('selection');
    audioQueue.previewCue({kind: 'voice', character, trigger: 'start', volume});
    onChange(character);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Character" style={styles.grid}>
        {CHARACTERS.map(character => {
          const {name, tagline} = CHARACTER_PROFILES[character];
          const isSelected = character === value;
          const borderColor = isSelected ? colors.primary : colors.card;
          return (
            <Touchable
              key={character}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${name}. ${tagline}`}
              onPress={() => selectCharacter(character)}
              style={[surface, gridItem, styles.option, {borderColor}]}>
              <View style={styles.icons}>
                <CharacterAvatar character={character} />
                <Icon
                  name={isSelected ? 'check-circle' : 'volume-high'}
                  color={isSelected ? 'primary' : 'secondaryText'}
                />
              </View>
              <AppText variant="strong">{name}</AppText>
              <AppText variant="caption" color="secondaryText">
                {tagline}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" color="secondaryText" align="center">
        Tap a character to hear its voice.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: layout.gap},
  option: {padding: 12, borderWidth: 2.5},
  icons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    marginBottom: 10,
  },
});
