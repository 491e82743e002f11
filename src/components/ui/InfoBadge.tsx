import type { ReactElement } from 'react';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { Button, IconButton } from './Button';
import { Sheet, SheetBody } from './Sheet';
import { Text } from './Text';

/** Keeps a long explanation one tap away. */
export function InfoBadge({
  topic,
  explanation,
}: {
  topic: string;
  explanation: string;
}): ReactElement {
  const t = useWording();
  const [sheet, explain] = useSheet();
  return (
    <>
      <IconButton kind="quiet" icon="info" label={t.common.about(topic)} onPress={explain} />
      <Sheet title={topic} {...sheet}>
        <SheetBody
          buttons={[
            <Button key="close" kind="secondary" label={t.common.close} onPress={sheet.onClose} />,
          ]}
        >
          <Text tone="second">{explanation}</Text>
        </SheetBody>
      </Sheet>
    </>
  );
}
