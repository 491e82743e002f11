import type { ReactElement } from 'react';
import type { ParkingOutlook } from '../../domain/verdict/parkingOutlook';
import { useWording } from '../../hooks/useWording';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

const ANSWER_TONES = { shouldStart: 'good', risky: 'middling', willNot: 'critical' } as const;

/** Whether it will start on the day of return, and the charge to expect then. */
export function OutlookSummary({ outlook }: { outlook: ParkingOutlook }): ReactElement {
  const { parking, format } = useWording();
  const { answer, lowPct, highPct, estimated } = outlook;

  return (
    <Stack gap="snug" aria-live="polite">
      <Text variant="figure" tone={ANSWER_TONES[answer]}>
        {parking.answer[answer]}
      </Text>
      <Text variant="row">{parking.expected(format.percentRange(lowPct, highPct))}</Text>
      {estimated && (
        <Text variant="caption" tone="second">
          {parking.estimated}
        </Text>
      )}
    </Stack>
  );
}
