import Icon from '@react-native-vector-icons/material-design-icons/static';
import {format} from 'date-fns';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {LiveActivity} from '../components/LiveActivity';
import type {PreviewHandle, SystemAlert} from '../device/types';

interface SystemUiProps {
  preview: PreviewHandle;
}

function StatusBar({preview}: SystemUiProps): ReactElement {
  const timeText = useStore(preview.outputs, outputs =>
    format(outputs.wallTimeMs, 'H:mm'),
  );
  return (
    <div className="status-bar" aria-hidden>
      <span className="status-time">{timeText}</span>
      <span className="dynamic-island" />
      <span className="status-icons">
        <Icon name="signal-cellular-3" size={17} color="currentColor" />
        <Icon name="wifi" size={18} color="currentColor" />
        <span className="battery" />
      </span>
    </div>
  );
}

function LockScreen({preview}: SystemUiProps): ReactElement {
  const {wallTimeMs, progressPayload} = useStore(preview.outputs);
  return (
    <div className="lock-screen">
      <div className="lock-date">{format(wallTimeMs, 'EEEE d MMMM')}</div>
      <div className="lock-time">{format(wallTimeMs, 'H:mm')}</div>
      {progressPayload && (
        <LiveActivity payload={progressPayload} wallTimeMs={wallTimeMs} />
      )}
      <button onClick={() => preview.setControls({isLocked: false})}>
        Unlock
      </button>
    </div>
  );
}

function AlertDialog({alert}: {alert: SystemAlert}): ReactElement {
  const isStacked =
    alert.buttons.length > 2 ||
    alert.buttons.some(button => button.label.length > 14);
  return (
    <div className="alert-backdrop">
      <div className="alert" role="alertdialog" aria-label={alert.title}>
        <h2>{alert.title}</h2>
        <p>{alert.message}</p>
        <div className="alert-buttons" data-stacked={isStacked}>
          {alert.buttons.map(({label, isDestructive, onPress}) => (
            <button
              key={label}
              data-destructive={isDestructive}
              onClick={onPress}>
              {label}
            </button>
          ))}
        </div>
      </div>
    </div>
  );
}

/** What iOS draws over the app. */
export function SystemUi({preview}: SystemUiProps): ReactElement {
  const isLocked = useStore(preview.controls, controls => controls.isLocked);
  const alert = useStore(preview.outputs, outputs => outputs.alerts.at(0));
  return (
    <div className="system-ui" data-locked={isLocked}>
      {alert && <AlertDialog alert={alert} />}
      {isLocked && <LockScreen preview={preview} />}
      <StatusBar preview={preview} />
      <div className="home-indicator" />
    </div>
  );
}
