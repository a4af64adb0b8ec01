import type {RunCheckpoint} from '../../domain/models';
import type {LiveRoute} from '../../domain/liveRoute';
import type {Services} from '../../services/types';
import type {Repository} from '../../storage/types';
import type {AudioQueue, LocationMonitor} from '../types';

/** A checkpoint with the route of its samples, ready to be continued. */
export interface ResumedRun extends RunCheckpoint {
  liveRoute: LiveRoute;
}

export interface RecorderDependencies {
  services: Pick<
    Services,
    'clock' | 'lifecycle' | 'progressSurface' | 'haptics' | 'createId'
  >;
  repository: Repository;
  audioQueue: AudioQueue;
  locationMonitor: LocationMonitor;
}
