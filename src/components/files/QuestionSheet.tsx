import type { ReactElement, ReactNode } from 'react';
import { useWording } from '../../hooks/useWording';
import { Button } from '../ui/Button';
import { Sheet, SheetBody, type SheetControl } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface QuestionSheetProps extends SheetControl {
  title: string;
  /** What is asked about, in the file's own words. */
  subject: string;
  /** The answers. A tap on one closes the sheet, so it has no button to confirm. */
  children: ReactNode;
}

export function QuestionSheet({ subject, children, ...sheet }: QuestionSheetProps): ReactElement {
  const t = useWording();
  return (
    <Sheet {...sheet}>
      <SheetBody
        buttons={[
          <Button key="cancel" kind="secondary" label={t.common.cancel} onPress={sheet.onClose} />,
        ]}
      >
        <Text tone="second">{subject}</Text>
        {children}
      </SheetBody>
    </Sheet>
  );
}
