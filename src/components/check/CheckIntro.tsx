import type { ReactElement } from 'react';
import { CHECK_STEPS } from '../../domain/check/checkResult';
import type { Check } from '../../domain/records/batteryCare';
import { useWording } from '../../hooks/useWording';
import { Banner } from '../ui/Banner';
import { Card, CardHead } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { CheckSummary, STEP_ICONS } from './CheckSummary';

/** What the check will ask for or, once there has been one, how the last ended. */
export function CheckIntro({ checks: [last, earlier] }: { checks: Check[] }): ReactElement {
  const t = useWording();

  return (
    <>
      <GarageWarning />
      <Card>
        <CardHead icon="checklist" title={t.check.hint} />
        <Text tone="second">{t.check.intro}</Text>
        {!last && (
          <Stack gap="tight">
            {CHECK_STEPS.map((step) => (
              <Row
                key={step}
                icon={STEP_ICONS[step]}
                label={t.check.step[step]}
                detail={t.check.order[step]}
              />
            ))}
          </Stack>
        )}
      </Card>
      {last && (
        <CheckSummary
          figures={last}
          earlier={earlier}
          caption={t.check.last(t.format.date(last.at))}
        />
      )}
    </>
  );
}

export function GarageWarning(): ReactElement {
  const t = useWording();
  return <Banner title={t.check.garage} detail={t.check.garageDetail} />;
}
