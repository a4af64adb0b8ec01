import type {Units} from './models';

export const METERS_PER_UNIT: Record<Units, number> = {km: 1000, mi: 1609.344};

/** For use in a sentence. */
export const UNIT_NAMES: Record<Units, string> = {km: 'km', mi: 'mile'};
