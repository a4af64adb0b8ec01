import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {usePermissions, type BlockedAccess} from '../contexts/usePermissions';
import {Button} from './Button';
import {Card} from './Card';
import {EmptyState} from './EmptyState';

const LOCATION_BLOCKS: Record<BlockedAccess, {title: string; message: string}> =
  {
    notRequested: {
      title: 'Location is needed',
      message: 'Yesterpace uses GPS to measure your distance, pace and lead.',
    },
    refused: {
      title: 'Location access is off',
      message:
        'Yesterpace can’t record a run without it. In Settings, tap Location and choose Always.',
    },
    servicesOff: {
      title: 'Location Services are off',
      message:
        'Turn them on in Settings, under Privacy & Security, then Location Services.',
    },
    imprecise: {
      title: 'Precise Location is off',
      message:
        'An approximate location can’t measure a run. In Settings, tap Location and turn on Precise Location.',
    },
  };

export function LocationBlockedCard({
  access,
}: {
  access: BlockedAccess;
}): ReactNode {
  const {requestLocation, requestPreciseLocation, openSettings} =
    usePermissions();
  const canAsk = access === 'notRequested';
  return (
    <Card style={styles.card}>
      <EmptyState
        illustration={canAsk ? 'location' : 'locationOff'}
        {...LOCATION_BLOCKS[access]}>
        {canAsk ? (
          <Button label="Continue" onPress={requestLocation} />
        ) : (
          <Button label="Open Settings" onPress={openSettings} />
        )}
        {access === 'imprecise' && (
          <Button
            variant="text"
            label="Allow just this once"
            onPress={requestPreciseLocation}
          />
        )}
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
});
