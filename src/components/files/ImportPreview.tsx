import { useMemo, type ReactElement } from 'react';
import { previewImport } from '../../domain/fleetFile/previewImport';
import { useAction, type Action } from '../../hooks/useAction';
import { useWording } from '../../hooks/useWording';
import { importFleet } from '../../store/importActions';
import { showToast } from '../../store/toastStore';
import { SubmitFooter } from '../form/SubmitFooter';
import { Banner, FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen, type ScreenProps } from '../ui/Screen';
import type { Choosing } from './choosing';
import { ImportRowList } from './ImportRowList';

interface ImportPreviewProps extends Choosing {
  frame: Pick<ScreenProps, 'title' | 'subtitle'> & { onBack: () => void };
  chooseAnother: Action<[]>;
}

/** What a file would do, and the button that does it. */
export function ImportPreview({
  frame,
  chooseAnother,
  file,
  onChoose,
}: ImportPreviewProps): ReactElement {
  const t = useWording();
  const rows = useMemo(() => previewImport(file.tables, file.choices, file.context), [file]);
  const changing = rows.filter(({ changes }) => changes.length > 0).length;
  const asking = rows.some(({ status }) => status === 'unclear');

  const confirm = useAction(async () => {
    await importFleet(rows);
    const passedOver = rows.filter(({ faults }) => faults.length > 0).length;
    const imported = t.fleetImport.imported(changing);
    showToast(passedOver > 0 ? `${imported}, ${t.fleetImport.passedOver(passedOver)}` : imported);
    frame.onBack();
  });

  const footer = (
    <>
      <FailureBanner failure={chooseAnother.failure} />
      {changing > 0 ? (
        <SubmitFooter label={t.fleetImport.confirm(changing)} action={confirm} />
      ) : (
        <Banner
          icon="info"
          tone="third"
          title={asking ? t.fleetImport.answerFirst : t.fleetImport.nothing}
        />
      )}
      <Button
        kind="quiet"
        label={t.fleetImport.chooseAnother}
        busy={chooseAnother.busy}
        onPress={chooseAnother.run}
      />
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      <ImportRowList rows={rows} file={file} onChoose={onChoose} />
    </Screen>
  );
}
