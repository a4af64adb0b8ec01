import type {StoreApi} from 'zustand/vanilla';
import type {Outputs, SystemAlert} from '../device/types';

interface AlertChoice<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

/** Resolves to the value of the button that the user presses. */
export function showSystemAlert<const Value>(
  outputs: StoreApi<Outputs>,
  title: string,
  message: string,
  choices: AlertChoice<Value>[],
): Promise<Value> {
  return new Promise(resolve => {
    const alert: SystemAlert = {
      title,
      message,
      buttons: choices.map(({label, value, isDestructive}) => ({
        label,
        isDestructive,
        onPress() {
          outputs.setState(({alerts}) => ({
            alerts: alerts.filter(otherAlert => otherAlert !== alert),
          }));
          resolve(value);
        },
      })),
    };
    outputs.setState(({alerts}) => ({alerts: [...alerts, alert]}));
  });
}
