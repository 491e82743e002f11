import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useStopping } from '../../hooks/useStopping';
import { useWording } from '../../hooks/useWording';
import { shareReport } from '../../store/reportActions';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ActionRow } from '../ui/Row';
import { Sheet, SheetBody, useSheetLock } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function DownloadDataRow(): ReactElement {
  const t = useWording();
  const [sheet, open] = useSheet();
  return (
    <>
      <ActionRow icon="download" label={t.report.myData} onPress={open} />
      <Sheet title={t.report.myData} {...sheet}>
        <DataDownload onClose={sheet.onClose} />
      </Sheet>
    </>
  );
}

/** Closing the sheet ends the download, so meanwhile only Cancel closes it. */
function DataDownload({ onClose }: { onClose: () => void }): ReactElement {
  const t = useWording();
  const [megabytes, setMegabytes] = useState(0);
  const { untilStopped, stop } = useStopping();
  const download = useAction(() =>
    untilStopped(async (signal) => {
      setMegabytes(0);
      await shareReport(null, signal, (bytes) => setMegabytes(Math.round(bytes / 1e5) / 10));
      onClose();
    }),
  );
  useSheetLock(download.busy);

  function cancel(): void {
    stop();
    onClose();
  }
  return (
    <SheetBody
      buttons={[
        <Button key="cancel" kind="secondary" label={t.common.cancel} onPress={cancel} />,
        <Button
          key="download"
          label={t.report.download}
          busy={download.busy}
          onPress={download.run}
        />,
      ]}
    >
      <FailureBanner failure={download.failure} />
      <Text tone="second">{t.report.myDataHint}</Text>
      {download.busy && (
        <Text variant="row" tabular>
          {t.report.received(t.format.oneDecimal(megabytes))}
        </Text>
      )}
    </SheetBody>
  );
}
