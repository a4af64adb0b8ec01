import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Services} from '../types';
import {appLifecycle} from './appLifecycle';
import {createAudioOutput} from './createAudioOutput';
import {createId} from './createId';
import {createProgressSurface} from './createProgressSurface';
import {deviceClock} from './deviceClock';
import {dialogs} from './dialogs';
import {files} from './files';
import {haptics} from './haptics';
import {locationSource} from './locationSource';
import {GoogleMapView} from './map/GoogleMapView';
import {permissions} from './permissions';
import {NativeAppEnvironment} from './specs/NativeAppEnvironment';

/** Names the SQLite file. A different name opens an empty database. */
const DATABASE_NAME = 'yesterpace';

export function createNativeServices(): Services {
  return {
    clock: deviceClock,
    lifecycle: appLifecycle,
    location: locationSource,
    permissions,
    audio: createAudioOutput(),
    progressSurface: createProgressSurface(appLifecycle, permissions),
    // Unlike the default export, this store runs `setMany` as one transaction.
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    dialogs,
    haptics,
    files,
    // Google's SDK raises a native exception when a map mounts without a key.
    MapView: NativeAppEnvironment.hasGoogleMapsApiKey() ? GoogleMapView : null,
    createId,
  };
}
