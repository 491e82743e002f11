import type { ReactElement } from 'react';
import { Inline } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import type { SegmentsProps } from '../ui/Segments';

/** Like `Segments`, for choices that are many, or of which none may be chosen yet. */
export function Answers<Value>({
  label,
  options,
  textOf,
  value,
  onChange,
}: Omit<SegmentsProps<Value>, 'value'> & { value: Value | undefined }): ReactElement {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map((option, place) => (
        <Pill
          key={place}
          role="radio"
          aria-checked={option === value}
          chosen={option === value}
          label={textOf(option)}
          onPress={() => onChange(option)}
        />
      ))}
    </Inline>
  );
}
