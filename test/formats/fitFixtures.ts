import {FitBaseType, FitEncoder} from 'fit-file-parser/encoder';
import {getCoordinates, START_MS} from './xmlFixtures';
import type {FixturePoint} from './xmlFixtures';

// Message numbers, field numbers and enum values of the FIT profile.
const MESSAGE = {
  fileId: 0,
  session: 18,
  lap: 19,
  record: 20,
  event: 21,
  activity: 34,
};
const FILE_TYPE = {activity: 4, workout: 5, course: 6};
const EVENT_TYPE = {start: 0, stop: 1, stopAll: 4};
const SPORT = {running: 1, cycling: 2};
const TIMER_EVENT = 0;
const TIMESTAMP_FIELD = 253;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

interface FitTotals {
  timerSeconds: number;
  totalMeters: number;
}

interface FitOptions {
  points: FixturePoint[];
  fileType?: keyof typeof FILE_TYPE;
  timerEvents?: [seconds: number, type: keyof typeof EVENT_TYPE][];
  laps?: FitTotals[];
  session?: FitTotals & {sport?: keyof typeof SPORT};
  utcOffsetMinutes?: number;
}

function createEnumField(number: number, value: number) {
  return {number, size: 1, baseType: FitBaseType.Enum, value};
}

function createIntegerField(
  number: number,
  value: number,
  baseType = FitBaseType.Uint32,
) {
  return {number, size: 4, baseType, value: Math.round(value)};
}

function createTimeField(seconds: number, number = TIMESTAMP_FIELD) {
  const date = new Date(START_MS + seconds * 1000);
  return createIntegerField(number, FitEncoder.toFitTimestamp(date));
}

function createRecordFields(point: FixturePoint) {
  const fields = [createTimeField(point.seconds)];
  const position = getCoordinates(point);
  if (position) {
    fields.push(
      ...[position.lat, position.lon].map((degrees, number) =>
        createIntegerField(
          number,
          degrees * SEMICIRCLES_PER_DEGREE,
          FitBaseType.Sint32,
        ),
      ),
    );
  }
  if (point.deviceMeters !== undefined) {
    fields.push(createIntegerField(5, point.deviceMeters * 100));
  }
  return fields;
}

function createTotalFields({timerSeconds, totalMeters}: FitTotals) {
  return [
    createIntegerField(8, timerSeconds * 1000),
    createIntegerField(9, totalMeters * 100),
  ];
}

export function buildFit({
  points,
  fileType = 'activity',
  timerEvents = [],
  laps = [],
  session,
  utcOffsetMinutes,
}: FitOptions) {
  const encoder = new FitEncoder();
  encoder.writeMessage(MESSAGE.fileId, [
    createEnumField(0, FILE_TYPE[fileType]),
  ]);
  for (const point of points) {
    encoder.writeMessage(MESSAGE.record, createRecordFields(point));
  }
  for (const [seconds, type] of timerEvents) {
    encoder.writeMessage(MESSAGE.event, [
      createTimeField(seconds),
      createEnumField(0, TIMER_EVENT),
      createEnumField(1, EVENT_TYPE[type]),
    ]);
  }
  for (const lap of laps) {
    encoder.writeMessage(MESSAGE.lap, createTotalFields(lap));
  }
  if (session) {
    encoder.writeMessage(MESSAGE.session, [
      createEnumField(5, SPORT[session.sport ?? 'running']),
      ...createTotalFields(session),
    ]);
  }
  if (utcOffsetMinutes !== undefined) {
    encoder.writeMessage(MESSAGE.activity, [
      createTimeField(0),
      createTimeField(utcOffsetMinutes * 60, 5),
    ]);
  }
  return encoder.close();
}
