export {buildRunHeader, buildRunRecord, buildRunSummary} from './runs';
export {buildSamples} from './samples';
export {buildShadowRecord} from './shadows';
