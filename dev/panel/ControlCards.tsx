import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {formatPaceWithUnit} from '../../src/domain/format';
import {METERS_PER_UNIT} from '../../src/domain/units';
import type {Controls, PreviewHandle} from '../device/types';
import {Card, SegmentedField, SelectField, SwitchField} from './fields';

const FASTEST_PACE_SECONDS = 150;
const SLOWEST_PACE_SECONDS = 840;

export interface PreviewCardProps {
  preview: PreviewHandle;
}

/** The `value` and `onChange` props of the field for one control. */
function useControl<Name extends keyof Controls>(
  preview: PreviewHandle,
  name: Name,
): {value: Controls[Name]; onChange(value: Controls[Name]): void} {
  return {
    value: useStore(preview.controls, controls => controls[name]),
    onChange: value => preview.setControls({[name]: value}),
  };
}

export function RunnerCard({preview}: PreviewCardProps): ReactElement {
  const speed = useControl(preview, 'speedMetersPerSecond');
  const paceText = formatPaceWithUnit(speed.value, 1, 'km');
  return (
    <Card title="Runner">
      <label className="pace-field">
        Pace
        <strong>{paceText}</strong>
        {/* Negated, so that dragging to the right is faster. */}
        <input
          type="range"
          aria-valuetext={paceText}
          min={-SLOWEST_PACE_SECONDS}
          max={-FASTEST_PACE_SECONDS}
          step={5}
          value={-Math.round(METERS_PER_UNIT.km / speed.value)}
          onChange={event =>
            speed.onChange(METERS_PER_UNIT.km / -event.target.valueAsNumber)
          }
        />
        <small>Walk</small>
        <small>Sprint</small>
      </label>
      <SwitchField
        label="Stand still"
        {...useControl(preview, 'isRunnerStopped')}
      />
      <SegmentedField
        label="Time"
        options={[
          [0, 'Frozen'],
          [1, '1×'],
          [5, '5×'],
          [20, '20×'],
          [60, '60×'],
        ]}
        {...useControl(preview, 'timeScale')}
      />
      <SegmentedField
        label="GPS noise"
        options={[
          ['noNoise', 'None'],
          ['nominalNoise', 'Nominal'],
          ['highNoise', 'High'],
        ]}
        {...useControl(preview, 'noiseProfileName')}
      />
      <SwitchField
        label="GPS outage"
        {...useControl(preview, 'hasGpsOutage')}
      />
    </Card>
  );
}

export function PhoneCard({preview}: PreviewCardProps): ReactElement {
  return (
    <Card title="Phone">
      <SwitchField label="Locked" {...useControl(preview, 'isLocked')} />
      <SelectField
        label="Location"
        options={[
          ['notRequested', 'Not requested'],
          ['always', 'Always'],
          ['whileUsing', 'While Using'],
          ['imprecise', 'Precise Location off'],
          ['refused', 'Refused'],
          ['servicesOff', 'Location Services off'],
        ]}
        {...useControl(preview, 'locationAccess')}
      />
      <SelectField
        label="Notifications"
        options={[
          ['notRequested', 'Not requested'],
          ['granted', 'Granted'],
          ['refused', 'Refused'],
        ]}
        {...useControl(preview, 'notificationAccess')}
      />
    </Card>
  );
}

export function DataCard({preview}: PreviewCardProps): ReactElement {
  return (
    <Card title="Storage">
      <SwitchField
        label="Fail writes"
        {...useControl(preview, 'areWritesFailing')}
      />
      <SwitchField
        label="Fail reads"
        {...useControl(preview, 'areReadsFailing')}
      />
      <div className="actions">
        <button className="primary" onClick={() => preview.loadSampleHistory()}>
          Load sample history
        </button>
        <button onClick={() => preview.relaunchApp()}>Kill and relaunch</button>
        <button className="destructive" onClick={() => preview.resetDevice()}>
          Erase and reset
        </button>
      </div>
    </Card>
  );
}
