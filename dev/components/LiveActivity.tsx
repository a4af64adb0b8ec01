import Icon from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {CHARACTER_PROFILES} from '../../src/components/CharacterAvatar';
import {formatDuration} from '../../src/domain/format';
import type {ProgressPayload} from '../../src/services/types';
import {characterColors, lightColors} from '../../src/theme/colors';

interface MetricProps {
  value: string;
  unit?: string;
  label: string;
}

function Metric({value, unit, label}: MetricProps): ReactElement {
  return (
    <div className="activity-metric">
      <strong>
        {value}
        <small>{unit}</small>
      </strong>
      <span>{label}</span>
    </div>
  );
}

interface LiveActivityProps {
  payload: ProgressPayload;
  wallTimeMs: number;
}

/** An HTML approximation of the widget extension's lock-screen layout. */
export function LiveActivity({
  payload,
  wallTimeMs,
}: LiveActivityProps): ReactElement {
  const {character, gapText, timerStartMs, progressFraction} = payload;
  const timeText =
    timerStartMs === null
      ? payload.timeText
      : formatDuration((wallTimeMs - timerStartMs) / 1000);

  return (
    <section className="activity" aria-label="Live Activity">
      <div className="activity-header">
        <span
          className="activity-avatar"
          style={{
            background: character
              ? characterColors[character]
              : lightColors.runner,
          }}>
          <Icon
            name={character ? CHARACTER_PROFILES[character].icon : 'run-fast'}
            size={14}
            color="currentColor"
          />
        </span>
        <span className="activity-title">{payload.title}</span>
        <span className="activity-status">
          {payload.statusText ?? payload.remainingText}
        </span>
      </div>
      <div className="activity-metrics" data-band={payload.gapBand}>
        {gapText === null ? (
          <Metric
            value={payload.paceText}
            unit={payload.paceUnit}
            label="Average"
          />
        ) : (
          <Metric value={gapText} unit="m" label={payload.gapLabel ?? ''} />
        )}
        <Metric value={timeText} label="Time" />
        <Metric
          value={payload.distanceText}
          unit={payload.distanceUnit}
          label="Distance"
        />
      </div>
      {progressFraction !== null && <progress value={progressFraction} />}
    </section>
  );
}
