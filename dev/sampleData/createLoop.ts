import {METERS_PER_DEGREE, RADIANS_PER_DEGREE} from '../../src/domain/geo';
import {getPositionAtMeters} from '../../src/domain/track';
import {createRandom} from '../simulation/random';
import type {Position, Sample} from '../../src/domain/models';

const ORIGIN: Position = {lat: 52.5145, lon: 13.3501};
const VERTEX_COUNT = 360;
const FULL_TURN_RADIANS = 2 * Math.PI;
/** The greatest radius change of the harmonics with 2, 3, 4, … lobes. */
const HARMONIC_AMPLITUDES = [0.2, 0.18, 0.13, 0.09, 0.05, 0.035, 0.025];

interface Vertex {
  x: number;
  y: number;
}

/** A closed curve around (0, 0): an ellipse with seeded lobes and bends. */
function createOutline(seed: number): Vertex[] {
  const random = createRandom(seed);
  const aspectRatio = random.generateUniform(1, 1.3);
  const startRadians = random.generateUniform(0, FULL_TURN_RADIANS);
  const shearPhase = random.generateUniform(0, FULL_TURN_RADIANS);
  const harmonics = HARMONIC_AMPLITUDES.map((maxAmplitude, index) => ({
    lobeCount: index + 2,
    amplitude: maxAmplitude * random.generateUniform(0.25, 1),
    phase: random.generateUniform(0, FULL_TURN_RADIANS),
  }));
  return Array.from({length: VERTEX_COUNT + 1}, (_, index) => {
    const angle = startRadians - (FULL_TURN_RADIANS * index) / VERTEX_COUNT;
    const radius = harmonics.reduce(
      (sum, {lobeCount, amplitude, phase}) =>
        sum + amplitude * Math.sin(lobeCount * angle + phase),
      1,
    );
    // Shearing each axis in turn adds bends, and cannot make the loop cross itself.
    const y = radius * Math.sin(angle);
    const x = radius * Math.cos(angle) + 0.28 * Math.sin(3 * y + shearPhase);
    return {x: x * aspectRatio, y: y + 0.22 * Math.sin(3.5 * x - shearPhase)};
  });
}

/** Returns the position at a distance along a seeded loop of `loopMeters`. */
export function createLoop(
  seed: number,
  loopMeters: number,
): (meters: number) => Position | null {
  const outline = createOutline(seed);
  const arcLengths = [0];
  outline.slice(1).forEach(({x, y}, index) => {
    const edgeLength = Math.hypot(x - outline[index].x, y - outline[index].y);
    arcLengths.push(arcLengths[index] + edgeLength);
  });
  const scale = loopMeters / arcLengths[VERTEX_COUNT];
  const latScale = scale / METERS_PER_DEGREE;
  const lonScale = latScale / Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);
  const samples = outline.map(({x, y}, index): Sample => ({
    t: index,
    cumMeters: arcLengths[index] * scale,
    lat: ORIGIN.lat + (y - outline[0].y) * latScale,
    lon: ORIGIN.lon + (x - outline[0].x) * lonScale,
    accuracy: 0,
    segmentIndex: 0,
  }));
  return meters => getPositionAtMeters(samples, meters);
}
