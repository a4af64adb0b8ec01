import type {ReactNode} from 'react';
import {BackHeader} from '../../components/Headers';
import {SpotIllustration} from '../../components/illustrations/SpotIllustration';
import {ListGroup, ListRow} from '../../components/ListRows';
import {ScrollScreen} from '../../components/Screen';
import {useServices} from '../../contexts/ServicesContext';

const MAP_NOTICES = {
  withStreetMap:
    'With Street map on, map tiles come from Google. Google then sees the area you view and your IP address, and its map software collects a device identifier, usage, crash and performance data. With Street map off, the map software never starts and Yesterpace stays offline.',
  withoutStreetMap:
    'Routes are drawn on your iPhone, without map tiles. Yesterpace never goes online.',
};

export function PrivacyScreen(): ReactNode {
  const {MapView} = useServices();
  return (
    <ScrollScreen header={<BackHeader title="Privacy" />}>
      <SpotIllustration name="lockedPhone" height={150} />
      <ListGroup>
        <ListRow
          icon="cellphone-lock"
          title="Your runs stay here"
          detail="There is no account and no server. We collect nothing about you."
        />
        <ListRow
          icon="map-marker"
          title="Location"
          detail="GPS is used during a run, and on the Run tab to show the signal. It is never used in the background without a run."
        />
        <ListRow
          icon="map"
          title="Maps"
          detail={
            MapView ? MAP_NOTICES.withStreetMap : MAP_NOTICES.withoutStreetMap
          }
        />
        <ListRow
          icon="export-variant"
          title="Exports and backups"
          detail="These files hold your routes, and go only where you send them."
        />
      </ListGroup>
    </ScrollScreen>
  );
}
