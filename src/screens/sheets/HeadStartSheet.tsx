import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Sheet} from '../../components/Sheet';
import {useSettings, useUpdateSettings} from '../../contexts/useSettings';
import {formatHeadStart} from '../../domain/format';
import {SHADOW_DELAY_OPTIONS_SECONDS} from '../../domain/settings';

const OPTIONS = SHADOW_DELAY_OPTIONS_SECONDS.map(seconds => ({
  value: seconds,
  label: formatHeadStart(seconds),
}));

export function HeadStartSheet(): ReactNode {
  const {shadowDelaySeconds} = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Sheet title="Your head start" closeLabel="Done">
      <Card>
        <SegmentedControl<number>
          label="Head start"
          options={OPTIONS}
          value={shadowDelaySeconds}
          onChange={seconds => updateSettings({shadowDelaySeconds: seconds})}
        />
        <AppText color="secondaryText">
          GPS wobbles by a few metres, which can decide a side-by-side start. A
          head start keeps the race fair, and is never taken off your time.
        </AppText>
      </Card>
    </Sheet>
  );
}
