import type {Character} from '../domain/models';

/** Tokens for surfaces that look the same in both appearances. */
const fixedColors = {
  hero: '#133E87',
  heroHighlight: '#1C54B2',
  heroTrack: '#3F61A0',
  onHero: '#FFFFFF',
  onHeroSecondary: '#C9D8F0',
  heroRunner: '#5FD6EC',
  heroShadow: '#B7A3FF',
  band30: '#B1F0F7',
  band20: '#FFC24B',
  band10: '#FFB3AB',
  medal: '#FFD21F',
  lossHero: '#2E1F6B',
  lossHeroHighlight: '#4B31A8',
  winFill: '#17754A',
  dangerFill: '#C62E2E',
  onFill: '#FFFFFF',
};

export const lightColors = {
  ...fixedColors,
  backgroundStart: '#FFFFFF',
  backgroundEnd: '#B1F0F7',
  sheet: '#F1FAFD',
  card: '#FFFFFF',
  tint: '#EAF8FF',
  track: '#B8E0E7',
  divider: '#DFE8F0',
  dropShadow: '#133E871A',
  cardOutline: 'transparent',
  secondaryButton: '#FFFFFF',
  text: '#0B1F3F',
  secondaryText: '#465A75',
  primary: '#133E87',
  onPrimary: '#FFFFFF',
  runner: '#006B85',
  shadow: '#6440D6',
  win: '#146B43',
  loss: '#B82828',
  warning: '#8A4B00',
  warningSurface: '#FFF4DC',
  medalIcon: '#C28A00',
  tabBar: '#FFFFFF',
  tabHighlight: '#B1F0F7',
  activeDay: '#006B85',
  switchOn: '#133E87',
  ringTrack: '#FFFFFF',
  avatarOutline: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  backgroundStart: '#06142B',
  backgroundEnd: '#0A2F4A',
  sheet: '#0A1D3A',
  card: '#12294D',
  tint: '#193560',
  track: '#193560',
  divider: '#26436F',
  dropShadow: '#00000033',
  cardOutline: '#FFFFFF12',
  secondaryButton: '#1F4274',
  text: '#F2F8FF',
  secondaryText: '#9DB2CC',
  primary: '#8FE3F2',
  onPrimary: '#06142B',
  runner: '#5FD6EC',
  shadow: '#B7A3FF',
  win: '#5FD99B',
  loss: '#FF8A80',
  warning: '#FFC24B',
  warningSurface: '#33302B',
  medalIcon: '#FFD21F',
  tabBar: '#193560',
  tabHighlight: '#8FE3F2',
  activeDay: '#1A7690',
  switchOn: '#1F9BB8',
  ringTrack: '#26436F',
  avatarOutline: '#F2F8FF66',
};

/** Avatar fills behind an `onFill` icon. They are not text colours. */
export const characterColors: Record<Character, string> = {
  coach: '#133E87',
  friend: '#B85C00',
  rival: '#C62E2E',
  calm: '#17754A',
};
