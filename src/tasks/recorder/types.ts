import type {Services} from '../../services/types';
import type {Repository} from '../../storage/types';
import type {AudioQueue, LocationMonitor} from '../types';

export interface RecorderDependencies {
  services: Pick<
    Services,
    'clock' | 'lifecycle' | 'progressSurface' | 'haptics' | 'createId'
  >;
  repository: Repository;
  audioQueue: AudioQueue;
  locationMonitor: LocationMonitor;
}
