import type {Colors} from '../../theme/colors';

// Every drawing uses a 240 × 180 coordinate system.

export interface DrawingProps {
  colors: Colors;
}

export const ROUND_LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
