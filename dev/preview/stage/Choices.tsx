import type { ReactElement } from 'react';

interface ChoicesProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choices<Value extends string>({
  title,
  labels,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {(Object.keys(labels) as Value[]).map((each) => (
        <button key={each} aria-pressed={each === value} onClick={() => onChange(each)}>
          {labels[each]}
        </button>
      ))}
    </fieldset>
  );
}
