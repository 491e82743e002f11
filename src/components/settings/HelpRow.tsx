import type { ReactElement } from 'react';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { ActionRow } from '../ui/Row';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** The answers are in the app, since the questions come up in garages without a signal. */
export function HelpRow(): ReactElement {
  const t = useWording();
  const [sheet, open] = useSheet();
  const close = (
    <Button key="close" kind="secondary" label={t.common.close} onPress={sheet.onClose} />
  );
  return (
    <>
      <ActionRow icon="help" label={t.about.help} onPress={open} />
      <Sheet title={t.about.help} {...sheet}>
        <SheetBody buttons={[close]}>
          {Object.values(t.help).map(({ question, answer }) => (
            <Stack key={question} gap="hair">
              <Text variant="button" role="heading" aria-level={2}>
                {question}
              </Text>
              <Text tone="second">{answer}</Text>
            </Stack>
          ))}
        </SheetBody>
      </Sheet>
    </>
  );
}
