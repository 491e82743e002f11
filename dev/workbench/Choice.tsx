import type { ReactElement } from 'react';

interface ChoiceProps<Value extends string> {
  label: string;
  texts: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => unknown;
}

export function Choice<Value extends string>({
  label,
  texts,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(texts).map(([option, text]) => (
          <option key={option} value={option} label={text} />
        ))}
      </select>
    </label>
  );
}
