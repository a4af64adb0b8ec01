export const MIN_TARGET_SECONDS = 60;
export const MAX_TARGET_SECONDS = 600 * 60;
export const MIN_TARGET_METERS = 100;
export const MAX_TARGET_METERS = 100_000;
