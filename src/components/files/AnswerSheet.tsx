import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Stack } from '../ui/Layout';
import { ChoiceRow } from '../ui/Row';
import { Sheet, SheetBody, type SheetControl } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface AnswerSheetProps<Value> extends SheetControl {
  title: string;
  /** What is asked about, in the file's own words. */
  subject: string;
  options: { value: Value; label: string; detail?: string; icon?: IconName }[];
  value: Value | undefined;
  onAnswer: (value: Value) => void;
}

/** A question that one tap answers and closes. */
export function AnswerSheet<Value>({
  subject,
  options,
  value,
  onAnswer,
  ...sheet
}: AnswerSheetProps<Value>): ReactElement {
  const t = useWording();
  return (
    <Sheet {...sheet}>
      <SheetBody
        buttons={[
          <Button key="cancel" kind="secondary" label={t.common.cancel} onPress={sheet.onClose} />,
        ]}
      >
        <Text tone="second">{subject}</Text>
        <Stack gap="tight" role="radiogroup" aria-label={sheet.title}>
          {options.map(({ value: option, ...row }) => (
            <ChoiceRow
              key={String(option)}
              {...row}
              chosen={option === value}
              onPress={() => {
                onAnswer(option);
                sheet.onClose();
              }}
            />
          ))}
        </Stack>
      </SheetBody>
    </Sheet>
  );
}
