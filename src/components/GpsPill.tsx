import type {ReactNode} from 'react';
import type {GpsSignal} from '../tasks/types';
import {Pill, type PillProps} from './Pill';

const PILLS: Record<GpsSignal | 'off', PillProps> = {
  searching: {text: 'Finding GPS', icon: 'crosshairs', color: 'secondaryText'},
  weak: {text: 'Weak GPS', icon: 'crosshairs-question', color: 'warning'},
  ready: {text: 'GPS ready', icon: 'crosshairs-gps', color: 'win'},
  off: {text: 'No GPS', icon: 'crosshairs-off', color: 'loss'},
};

interface GpsPillProps {
  signal: GpsSignal | 'off';
  isRunning?: boolean;
}

export function GpsPill({signal, isRunning = false}: GpsPillProps): ReactNode {
  const pill = PILLS[signal];
  return (
    <Pill
      {...pill}
      text={isRunning && signal === 'ready' ? 'GPS' : pill.text}
    />
  );
}
