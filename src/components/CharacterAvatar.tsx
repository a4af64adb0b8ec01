import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Character} from '../domain/models';
import {characterColors} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';

interface CharacterProfile {
  name: string;
  tagline: string;
  icon: IconName;
}

export const CHARACTER_PROFILES: Record<Character, CharacterProfile> = {
  coach: {name: 'Coach', tagline: 'Keeps you on form', icon: 'whistle'},
  friend: {
    name: 'Friend',
    tagline: 'Always on your side',
    icon: 'emoticon-happy',
  },
  rival: {name: 'Rival', tagline: 'Wants you to lose', icon: 'fire'},
  calm: {name: 'Calm', tagline: 'Steady and quiet', icon: 'leaf'},
};

interface CharacterAvatarProps {
  character: Character;
  size?: number;
}

export function CharacterAvatar({
  character,
  size = 52,
}: CharacterAvatarProps): ReactNode {
  const {colors} = useTheme();
  return (
    <IconBadge
      icon={CHARACTER_PROFILES[character].icon}
      size={size}
      color="onFill"
      style={[
        styles.outline,
        {
          backgroundColor: characterColors[character],
          borderColor: colors.avatarOutline,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  outline: {borderWidth: 1},
});
