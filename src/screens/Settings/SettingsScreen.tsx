import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import packageJson from '../../../package.json';
import {AppText} from '../../components/AppText';
import {GroupLabel, TitleHeader} from '../../components/Headers';
import {
  ActionRow,
  ListGroup,
  ListRow,
  SwitchRow,
} from '../../components/ListRows';
import {ScrollScreen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StreetMapRow} from '../../components/StreetMapRow';
import {showSuccessToast} from '../../components/Toasts';
import {useServices} from '../../contexts/ServicesContext';
import {useDeletion} from '../../contexts/useDeletion';
import {usePermissions} from '../../contexts/usePermissions';
import {useSettings, useUpdateSettings} from '../../contexts/useSettings';
import {UNITS} from '../../domain/models';
import {UNIT_NAMES} from '../../domain/units';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import type {LocationAccess} from '../../services/types';
import {VolumeRow} from './VolumeRow';

const UNIT_OPTIONS = UNITS.map(units => ({value: units, label: units}));

const ACCESS_TEXTS: Record<LocationAccess, string> = {
  notRequested: 'Not allowed yet',
  refused: 'Not allowed',
  servicesOff: 'Location Services are off',
  imprecise: 'Precise Location is off',
  whileUsing: 'While Using the app',
  always: 'Always',
};

function RunSettings(): ReactNode {
  const {MapView} = useServices();
  const {units, autoPause} = useSettings();
  const updateSettings = useUpdateSettings();
  const {access, openSettings} = usePermissions();
  return (
    <ListGroup>
      <ListRow icon="ruler" title="Units">
        <View style={styles.units}>
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={units}
            onChange={value => updateSettings({units: value})}
          />
        </View>
      </ListRow>
      <SwitchRow
        icon="motion-pause"
        title="Auto-pause"
        detail="Your Shadow waits with you"
        value={autoPause}
        onChange={isOn => updateSettings({autoPause: isOn})}
      />
      {MapView && <StreetMapRow />}
      <ActionRow
        icon="map-marker"
        title="Location access"
        detail={ACCESS_TEXTS[access ?? 'notRequested']}
        onPress={openSettings}
      />
    </ListGroup>
  );
}

function SoundSettings(): ReactNode {
  const {voiceOn, spokenSplitsOn, units} = useSettings();
  const updateSettings = useUpdateSettings();
  const splitsDetail = `Pace and gap at each ${UNIT_NAMES[units]}`;
  return (
    <ListGroup>
      <SwitchRow
        icon="account-voice"
        title="Voice lines"
        detail="Your Shadow talks as you race"
        value={voiceOn}
        onChange={isOn => updateSettings({voiceOn: isOn})}
      />
      <SwitchRow
        icon="timer-outline"
        title="Spoken splits"
        detail={voiceOn ? splitsDetail : 'Silent while voice lines are off'}
        value={voiceOn && spokenSplitsOn}
        isDisabled={!voiceOn}
        onChange={isOn => updateSettings({spokenSplitsOn: isOn})}
      />
      <VolumeRow />
    </ListGroup>
  );
}

export function SettingsScreen(): ReactNode {
  const navigation = useRootNavigation();
  const {deleteAllData} = useDeletion();

  async function deleteAndReport(): Promise<void> {
    if (await deleteAllData()) {
      showSuccessToast('All data deleted');
    }
  }

  return (
    <ScrollScreen hasTabBar header={<TitleHeader title="Settings" />}>
      <GroupLabel>Running</GroupLabel>
      <RunSettings />
      <GroupLabel>Sound</GroupLabel>
      <SoundSettings />
      <GroupLabel>Your data</GroupLabel>
      <ListGroup>
        <ActionRow
          icon="archive"
          title="Back up and restore"
          onPress={() => navigation.navigate('Backup')}
        />
        <ActionRow
          isDestructive
          icon="trash-can"
          title="Delete all data"
          onPress={deleteAndReport}
        />
      </ListGroup>
      <GroupLabel>About</GroupLabel>
      <ListGroup>
        <ActionRow
          icon="shield-lock"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ActionRow
          icon="text-box"
          title="Licences"
          onPress={() => navigation.navigate('Licences')}
        />
        <ListRow icon="information" title="Version">
          <AppText color="secondaryText">{packageJson.version}</AppText>
        </ListRow>
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  units: {width: 124, paddingVertical: 8},
});
