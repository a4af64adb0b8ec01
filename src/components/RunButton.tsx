import type {ReactNode} from 'react';
import {useUnits} from '../contexts/useSettings';
import {useCardSurface} from './Card';
import {describeRun, RunRow, type RunRowProps} from './RunRow';
import {Touchable} from './Touchable';

interface RunButtonProps extends RunRowProps {
  onPress(): void;
}

/** A `RunRow` on a card that can be pressed. */
export function RunButton({onPress, ...rowProps}: RunButtonProps): ReactNode {
  const surface = useCardSurface();
  const units = useUnits();
  return (
    <Touchable
      aria-label={describeRun(rowProps, units)}
      onPress={onPress}
      style={surface}>
      <RunRow {...rowProps} />
    </Touchable>
  );
}
