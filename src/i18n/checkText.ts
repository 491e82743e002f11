import {
  CHECK_STEPS,
  checkResultOf,
  type CheckStep,
  type StepGrade,
} from '../domain/check/checkResult';
import type { CheckFigures } from '../domain/records/batteryCare';
import { detailLine } from './formats';
import type { Wording } from './wording';

interface CheckLine {
  step: CheckStep;
  grade: StepGrade;
  value: string;
  /** The grade in words, the healthy range if the value left it, and the earlier check's value. */
  remark: string;
}

export function checkLines(
  { alerts, check, format }: Wording,
  figures: CheckFigures,
  earlier?: CheckFigures,
): CheckLine[] {
  const { steps, band } = checkResultOf(figures);
  return CHECK_STEPS.map((step) => {
    const { millivolts, grade } = steps[step];
    const earlierMv = earlier && checkResultOf(earlier).steps[step].millivolts;
    const leftBand = step !== 'rest' && (grade === 'low' || grade === 'over');
    const remark = detailLine([
      check.grade[grade],
      leftBand && alerts.healthyRange(format.voltRange(band)),
      earlierMv && check.was(format.volts(earlierMv)),
    ]);
    return { step, grade, value: millivolts === null ? '–' : format.volts(millivolts), remark };
  });
}
