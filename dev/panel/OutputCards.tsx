import {format} from 'date-fns';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {VOICE_LINES} from '../../src/assets/voiceLines';
import {LiveActivity} from '../components/LiveActivity';
import type {PreviewCardProps} from './ControlCards';
import {Card} from './fields';

const VISIBLE_SOUND_COUNT = 6;

function describeSound(content: string): string {
  const voiceLine = VOICE_LINES.find(line => line.file === content);
  return voiceLine ? `“${voiceLine.text}”` : content;
}

export function LockScreenCard({preview}: PreviewCardProps): ReactElement {
  const {progressPayload, wallTimeMs} = useStore(preview.outputs);
  return (
    <Card title="Lock screen">
      <div className="wallpaper">
        {progressPayload ? (
          <LiveActivity payload={progressPayload} wallTimeMs={wallTimeMs} />
        ) : (
          <p>Start a run to see its Live Activity.</p>
        )}
      </div>
      {progressPayload && (
        <details>
          <summary>Payload</summary>
          <pre>{JSON.stringify(progressPayload, null, 2)}</pre>
        </details>
      )}
    </Card>
  );
}

export function AudioCard({preview}: PreviewCardProps): ReactElement {
  const audioLog = useStore(preview.outputs, outputs => outputs.audioLog);
  const recentEntries = audioLog.slice(-VISIBLE_SOUND_COUNT).reverse();
  return (
    <Card title="Audio cues">
      <div className="audio-log" role="log" aria-label="Audio cues">
        {recentEntries.length === 0 && (
          <p>Signals, voices and splits appear here as they play.</p>
        )}
        {recentEntries.map(({id, wallTimeMs, content, volume}) => (
          <div key={id}>
            <time>{format(wallTimeMs, 'HH:mm:ss')}</time>
            <span title={content}>{describeSound(content)}</span>
            <small>{Math.round(volume * 100)}%</small>
          </div>
        ))}
      </div>
    </Card>
  );
}
