import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWording } from '../../hooks/useWording';
import { Stack } from '../ui/Layout';
import { Pills } from '../ui/Pill';
import { Segments, type SegmentsProps } from '../ui/Segments';
import { Text } from '../ui/Text';

interface LabelledProps {
  label: string;
  optional?: boolean;
  /** Says what is being asked, where the label alone may not. */
  hint?: string;
  problem?: string;
  children: ReactNode;
}

/** A control with its label above it, and what is wrong with it below. */
export function Labelled({
  label,
  optional,
  hint,
  problem,
  children,
}: LabelledProps): ReactElement {
  const t = useWording();
  useAnnouncement(problem);
  return (
    <Stack gap="tight">
      <Text variant="label" tone="second">
        {label}
        {optional && <Text variant="caption" tone="second">{` · ${t.common.optional}`}</Text>}
      </Text>
      {children}
      {problem !== undefined && (
        <Text variant="label" tone="critical" role="alert">
          {problem}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="caption" tone="second">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export function LabelledSegments<Value>({
  hint,
  problem,
  ...segments
}: SegmentsProps<Value> & Pick<LabelledProps, 'hint' | 'problem'>): ReactElement {
  return (
    <Labelled label={segments.label} hint={hint} problem={problem}>
      <Segments {...segments} />
    </Labelled>
  );
}

export function LabelledPills<Value>(pills: SegmentsProps<Value>): ReactElement {
  return (
    <Labelled label={pills.label}>
      <Pills {...pills} />
    </Labelled>
  );
}
