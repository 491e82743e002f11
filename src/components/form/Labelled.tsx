import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWording } from '../../hooks/useWording';
import { Stack } from '../ui/Layout';
import { Segments, type SegmentsProps } from '../ui/Segments';
import { Text } from '../ui/Text';

interface LabelledProps {
  label: string;
  optional?: boolean;
  problem?: string;
  children: ReactNode;
}

/** A control with its label above it, and what is wrong with it below. */
export function Labelled({ label, optional, problem, children }: LabelledProps): ReactElement {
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
    </Stack>
  );
}

export function LabelledSegments<Value>({
  problem,
  ...segments
}: SegmentsProps<Value> & Pick<LabelledProps, 'problem'>): ReactElement {
  return (
    <Labelled label={segments.label} problem={problem}>
      <Segments {...segments} />
    </Labelled>
  );
}
