import {createElement, type ReactElement} from 'react';
import type {MapViewProps} from '../../src/services/types';

/**
 * Renders a host element with `testID` "street-map" and the received props.
 * It does not import react-native, so the fakes also load outside Jest.
 */
export function FakeMapView(props: MapViewProps): ReactElement {
  return createElement('FakeMapView', {testID: 'street-map', ...props});
}
