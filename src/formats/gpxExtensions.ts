export const GPX_EXTENSION_NAMESPACE = 'urn:yesterpace:gpx:1';

/** The elements that the export writes and the import reads. */
export const GPX_EXTENSION = {
  // In <trkpt>.
  cumulativeMeters: 'cumulativeMeters',
  movingSeconds: 'movingSeconds',
  // In <trk>.
  totalMeters: 'totalMeters',
  totalMovingSeconds: 'totalMovingSeconds',
  utcOffsetMinutes: 'utcOffsetMinutes',
} as const;
