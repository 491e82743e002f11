import { useState, type ReactElement } from 'react';
import { ImportPreview } from '../../components/files/ImportPreview';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { LevelBar } from '../../components/ui/LevelBar';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { useAction } from '../../hooks/useAction';
import { useStopping } from '../../hooks/useStopping';
import { useWording } from '../../hooks/useWording';
import { fileFaultText } from '../../i18n/fileFaultText';
import type { RouteProps } from '../../navigation/routes';
import { shareTemplate } from '../../store/fileActions';
import {
  pickFleetFile,
  rememberChoices,
  type FileProgress,
  type PickedFleetFile,
} from '../../store/importActions';
import { toastIfFails } from '../../store/toastStore';

export function ImportScreen({ navigation }: RouteProps<'Import'>): ReactElement {
  const t = useWording();
  const [file, setFile] = useState<PickedFleetFile | null>(null);
  const [progress, setProgress] = useState<FileProgress | null>(null);
  const { untilStopped, stop } = useStopping();
  const choose = useAction(() =>
    untilStopped(async (signal) => {
      const picked = await pickFleetFile(setProgress, signal).finally(() => setProgress(null));
      if (picked) setFile(picked);
    }),
  );
  const frame = {
    title: t.fleetImport.title,
    subtitle: (progress ?? file)?.name,
    onBack: navigation.goBack,
  };

  if (progress) {
    const percent = 100 * progress.share;
    return (
      <Screen
        {...frame}
        footer={<Button kind="secondary" label={t.common.cancel} onPress={stop} />}
      >
        <ScreenBody>
          <EmptyState
            title={t.fleetImport.reading}
            hint={percent > 0 ? t.format.percent(percent) : undefined}
          >
            {percent > 0 && <LevelBar percent={percent} tone="middling" />}
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }

  if (file && 'tables' in file) {
    return (
      <ImportPreview
        frame={frame}
        file={file}
        chooseAnother={choose}
        onChoose={(choice) => {
          const choices = { ...file.choices, ...choice };
          setFile({ ...file, choices });
          rememberChoices(choices);
        }}
      />
    );
  }

  const footer = (
    <>
      {file && <Banner tone="critical" title={fileFaultText(t, file.fault)} />}
      <SubmitFooter label={t.fleetImport.choose} action={choose} />
      <Button
        kind="quiet"
        label={t.fleetImport.template}
        onPress={() => toastIfFails(shareTemplate())}
      />
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      <ScreenBody>
        <EmptyState icon="spreadsheet" title={t.fleetImport.intro} hint={t.fleetImport.introHint} />
      </ScreenBody>
    </Screen>
  );
}
