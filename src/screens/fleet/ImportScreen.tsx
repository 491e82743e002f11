import { useState, type ReactElement } from 'react';
import { ImportPreviewList } from '../../components/fleet/ImportPreviewList';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { Banner, FailureBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { useAction } from '../../hooks/useAction';
import { useWording } from '../../hooks/useWording';
import { fileFaultText } from '../../i18n/fileFaultText';
import type { RouteProps } from '../../navigation/routes';
import {
  importFleet,
  pickFleetFile,
  shareTemplate,
  type PickedFleetFile,
} from '../../store/fileActions';
import { showToast, toastIfFails } from '../../store/toastStore';

export function ImportScreen({ navigation }: RouteProps<'Import'>): ReactElement {
  const t = useWording();
  const [file, setFile] = useState<PickedFleetFile | null>(null);
  const preview = file && 'preview' in file ? file.preview : null;
  const changing = preview?.rows.filter(({ changes }) => changes.length > 0).length ?? 0;

  const choose = useAction(async () => setFile((await pickFleetFile()) ?? file));
  const confirm = useAction(async () => {
    await importFleet(preview!);
    showToast(t.fleetImport.imported(changing));
    navigation.goBack();
  });

  const footer = preview ? (
    <>
      <FailureBanner failure={choose.failure} />
      {changing > 0 ? (
        <SubmitFooter label={t.fleetImport.confirm(changing)} action={confirm} />
      ) : (
        <Banner icon="info" tone="third" title={t.fleetImport.nothing} />
      )}
      <Button
        kind="quiet"
        label={t.fleetImport.chooseAnother}
        busy={choose.busy}
        onPress={choose.run}
      />
    </>
  ) : (
    <>
      {file && 'fault' in file && <Banner tone="critical" title={fileFaultText(t, file.fault)} />}
      <SubmitFooter label={t.fleetImport.choose} action={choose} />
      <Button
        kind="quiet"
        label={t.fleetImport.template}
        onPress={() => toastIfFails(shareTemplate())}
      />
    </>
  );
  return (
    <Screen
      title={t.fleetImport.title}
      subtitle={file?.name}
      onBack={navigation.goBack}
      footer={footer}
    >
      {preview ? (
        <ImportPreviewList preview={preview} />
      ) : (
        <ScreenBody>
          <EmptyState
            icon="spreadsheet"
            title={t.fleetImport.intro}
            hint={t.fleetImport.introHint}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
