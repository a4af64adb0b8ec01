import type {ReactNode} from 'react';
import {useSettings, useUpdateSettings} from '../contexts/useSettings';
import {SwitchRow} from './ListRows';

export function StreetMapRow(): ReactNode {
  const {streetMapOn} = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon="map"
      title="Street map"
      detail={streetMapOn ? 'Maps by Google' : 'Route line only'}
      value={streetMapOn}
      onChange={isOn => updateSettings({streetMapOn: isOn})}
    />
  );
}
