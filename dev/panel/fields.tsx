import type {ReactElement, ReactNode} from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

interface ChoiceFieldProps<Value> extends FieldProps<Value> {
  options: [value: NoInfer<Value>, label: string][];
}

interface CardProps {
  title: string;
  children: ReactNode;
}

export function Card({title, children}: CardProps): ReactElement {
  return (
    <section className="card">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function SwitchField(props: FieldProps<boolean>): ReactElement {
  return (
    <label className="field">
      {props.label}
      <input
        type="checkbox"
        role="switch"
        checked={props.value}
        onChange={event => props.onChange(event.target.checked)}
      />
    </label>
  );
}

export function SegmentedField<Value extends string | number>(
  props: ChoiceFieldProps<Value>,
): ReactElement {
  return (
    <div className="field" role="group" aria-label={props.label}>
      {props.label}
      <div className="segments">
        {props.options.map(([value, label]) => (
          <button
            key={value}
            aria-pressed={value === props.value}
            onClick={() => props.onChange(value)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}

export function SelectField<Value extends string>(
  props: ChoiceFieldProps<Value>,
): ReactElement {
  return (
    <label className="field">
      {props.label}
      <select
        value={props.value}
        onChange={event =>
          props.onChange(props.options[event.target.selectedIndex][0])
        }>
        {props.options.map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}
