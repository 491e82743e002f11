import { useMemo, type ReactElement } from 'react';
import { TYPE_ANSWERS, withAnswer, type TypeAnswer } from '../../domain/fleetFile/importChoices';
import { questionsAbout } from '../../domain/fleetFile/importQuestions';
import type { PreviewRow } from '../../domain/fleetFile/previewImport';
import { VEHICLE_TYPES } from '../../domain/records/vehicleFields';
import { useWording } from '../../hooks/useWording';
import { shortened } from '../../i18n/fileFaultText';
import { Button } from '../ui/Button';
import { Card, CardHead } from '../ui/Card';
import { Columns } from '../ui/Layout';
import { Pills } from '../ui/Pill';
import { Segments } from '../ui/Segments';
import type { Choosing } from './choosing';

/** More come as these are answered, so that a wrongly chosen column does not ask hundreds. */
const OPEN_TYPE_QUESTIONS = 5;

/** What the file leaves open. One answer holds for all the rows that it concerns. */
export function ImportQuestions({
  rows,
  file: { tables, choices },
  onChoose,
  onShowUnclear,
}: Choosing & { rows: PreviewRow[]; onShowUnclear?: () => void }): ReactElement {
  const { fleetImport: words, vehicleType, format } = useWording();
  const { typeWords, date } = useMemo(() => questionsAbout(tables, choices), [tables, choices]);
  const later = new Set(
    [...typeWords.keys()].filter((key) => !choices.typeWords.has(key)).slice(OPEN_TYPE_QUESTIONS),
  );
  const assumed = rows.filter(({ typeAssumed, status }) => typeAssumed && status === 'new').length;
  const unmatched = rows.filter(({ faults }) => faults[0]?.code === 'unclearMatch');
  const answerText = (answer: TypeAnswer): string =>
    answer === 'leaveOut' ? words.leaveOut : vehicleType[answer];

  return (
    <>
      {unmatched.length > 0 && (
        <Card chosen>
          <CardHead
            icon="search"
            title={words.mayBeKnown(unmatched.length)}
            detail={words.mayBeKnownHint}
          />
          <Columns>
            {onShowUnclear && (
              <Button kind="secondary" label={words.decideEach} onPress={onShowUnclear} />
            )}
            <Button
              kind="secondary"
              label={words.allNew}
              onPress={() =>
                onChoose({
                  matches: new Map([
                    ...choices.matches,
                    ...unmatched.map(({ key }) => [key, null] as const),
                  ]),
                })
              }
            />
          </Columns>
        </Card>
      )}
      {[...typeWords]
        .filter(([key]) => !later.has(key))
        .map(([key, word]) => (
          <Card key={key} chosen={!choices.typeWords.has(key)}>
            <CardHead
              icon="truck"
              title={words.whatIs(shortened(word))}
              detail={words.whatIsHint}
            />
            <Pills
              label={words.whatIs(shortened(word))}
              options={TYPE_ANSWERS}
              textOf={answerText}
              value={choices.typeWords.get(key)}
              onChange={(answer) =>
                onChoose({ typeWords: withAnswer(choices.typeWords, key, answer) })
              }
            />
          </Card>
        ))}
      {date && (
        <Card chosen={!choices.dateOrder}>
          <CardHead icon="calendar" title={words.whichDay(date.cell)} detail={words.whichDayHint} />
          <Pills
            label={words.whichDay(date.cell)}
            options={date.readings}
            textOf={(reading) => format.date(reading.date)}
            value={date.readings.find(({ order }) => order === choices.dateOrder)}
            onChange={(reading) => onChoose({ dateOrder: reading.order })}
          />
        </Card>
      )}
      {assumed > 0 && (
        <Card>
          <CardHead
            icon={choices.assumedType}
            title={words.noType(assumed)}
            detail={words.assumed(vehicleType[choices.assumedType])}
          />
          <Segments
            label={words.noType(assumed)}
            options={VEHICLE_TYPES}
            textOf={answerText}
            value={choices.assumedType}
            onChange={(assumedType) => onChoose({ assumedType })}
          />
        </Card>
      )}
    </>
  );
}
