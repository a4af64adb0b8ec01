import {useState, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {SCREEN_SIZES, type ScreenSizeName} from '../device/screenSizes';
import type {PreviewHandle} from '../device/types';
import {DataCard, PhoneCard, RunnerCard} from './ControlCards';
import {Card, SegmentedField} from './fields';
import {AudioCard, LockScreenCard} from './OutputCards';

// The bezel and the page margin, above and below the screen.
const VERTICAL_PADDING_PIXELS = 72;

type ColorScheme = 'light dark' | 'light' | 'dark';

export function PreviewPage(): ReactElement {
  const [preview, setPreview] = useState<PreviewHandle>();
  const [sizeName, setSizeName] = useState<ScreenSizeName>('standard');
  const [colorScheme, setColorScheme] = useState<ColorScheme>('light dark');
  const availableHeight =
    useWindowDimensions().height - VERTICAL_PADDING_PIXELS;
  const {width, height} = SCREEN_SIZES[sizeName];
  const scale = Math.min(1, availableHeight / height);

  return (
    <main>
      <div
        className="phone-frame"
        data-size={sizeName}
        style={{width: width * scale, height: height * scale}}>
        {/* An iframe's `prefers-color-scheme` follows its `color-scheme`. */}
        <iframe
          title="Phone"
          src="./phone.html"
          style={{width, height, scale, colorScheme}}
          onLoad={event =>
            setPreview(event.currentTarget.contentWindow?.preview)
          }
        />
      </div>
      <div className="panel">
        <header>
          <h1>Yesterpace preview</h1>
          <p>The iPhone app, with a simulated runner and device.</p>
        </header>
        {preview && (
          <>
            <div className="column">
              <RunnerCard preview={preview} />
              <PhoneCard preview={preview} />
              <DataCard preview={preview} />
            </div>
            <div className="column">
              <LockScreenCard preview={preview} />
              <AudioCard preview={preview} />
              <Card title="Display">
                <SegmentedField
                  label="Screen"
                  options={[
                    ['small', 'Small'],
                    ['standard', 'Standard'],
                    ['large', 'Large'],
                  ]}
                  value={sizeName}
                  onChange={setSizeName}
                />
                <SegmentedField
                  label="Appearance"
                  options={[
                    ['light dark', 'System'],
                    ['light', 'Light'],
                    ['dark', 'Dark'],
                  ]}
                  value={colorScheme}
                  onChange={setColorScheme}
                />
              </Card>
            </div>
          </>
        )}
      </div>
    </main>
  );
}
