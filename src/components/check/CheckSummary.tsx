import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { checkResultOf, type CheckStep } from '../../domain/check/checkResult';
import type { Check, CheckFigures } from '../../domain/records/batteryCare';
import { useWording } from '../../hooks/useWording';
import { checkLines } from '../../i18n/checkText';
import { GRADE_TONES, toneOfConclusion } from '../../lib/tones';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Stack } from '../ui/Layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export const STEP_ICONS: Record<CheckStep, IconName> = {
  rest: 'battery',
  start: 'key',
  idle: 'engine',
  load: 'lights',
};

interface CheckSummaryProps {
  figures: CheckFigures;
  /** Such as its date. */
  caption: string;
  earlier?: Check;
}

/** A check's one conclusion, and a line for each step beside that of the check before. */
export function CheckSummary({ figures, caption, earlier }: CheckSummaryProps): ReactElement {
  const t = useWording();
  const { conclusion } = checkResultOf(figures);
  const tone = toneOfConclusion(conclusion);

  return (
    <Card>
      <Stack gap="snug">
        <Text variant="label" tone="second">
          {caption}
        </Text>
        <Text variant="figure" tone={tone} role="heading" aria-level={2}>
          {t.check.conclusion[conclusion]}
        </Text>
        <Text tone="second">{t.check.next[conclusion]}</Text>
      </Stack>
      <Stack gap="tight">
        {checkLines(t, figures, earlier).map(({ step, grade, value, remark }) => (
          <Row key={step} icon={STEP_ICONS[step]} label={t.check.step[step]} detail={remark}>
            <Text variant="button" tone={GRADE_TONES[grade]} tabular style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </Stack>
      {earlier && (
        <Text variant="caption" tone="second">
          {t.check.comparedWith(t.format.date(earlier.at))}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0 },
});
