import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateField } from '../../components/form/Fields';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { Button } from '../../components/ui/Button';
import { Card, CardHead } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Inline } from '../../components/ui/Layout';
import { Pills } from '../../components/ui/Pill';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { Heading } from '../../components/ui/Text';
import {
  reportPeriodSchema,
  USUAL_PERIODS,
  usualPeriodsOn,
  type ReportPeriod,
} from '../../domain/fleetFile/reportPeriods';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useStopping } from '../../hooks/useStopping';
import { useWording } from '../../hooks/useWording';
import type { RouteProps } from '../../navigation/routes';
import { useClockStore } from '../../store/clockStore';
import { shareReport } from '../../store/reportActions';

const SHEET_ICONS = [
  ['vehicles', 'car'],
  ['alerts', 'bell'],
  ['deadlines', 'calendar'],
  ['batteries', 'battery'],
  ['people', 'people'],
] as const;

export function ReportScreen({ navigation }: RouteProps<'Report'>): ReactElement {
  const t = useWording();
  const usual = usualPeriodsOn(useClockStore(({ today }) => today));
  const { untilStopped, stop } = useStopping();
  const form = useDraftForm({
    schema: reportPeriodSchema,
    initial: usual.last30Days,
    save: (period) => untilStopped((signal) => shareReport(period, signal)),
  });
  const from = useController({ control: form.control, name: 'from' }).field;
  const to = useController({ control: form.control, name: 'to' }).field;
  function choose(period: ReportPeriod): void {
    from.onChange(period.from);
    to.onChange(period.to);
  }

  const footer = (
    <>
      <SubmitFooter label={t.report.make} action={form.submit} />
      {form.submit.busy && <Button kind="quiet" label={t.common.cancel} onPress={stop} />}
    </>
  );
  return (
    <Screen title={t.report.title} onBack={navigation.goBack} footer={footer}>
      <ScreenBody>
        <Card>
          <CardHead icon="spreadsheet" title={t.report.intro} detail={t.report.introHint} />
          <Inline wrap>
            {SHEET_ICONS.map(([sheet, icon]) => (
              <Chip key={sheet} icon={icon} label={t.report.sheet[sheet]} />
            ))}
          </Inline>
        </Card>
        <Heading>{t.report.period}</Heading>
        <Pills
          label={t.report.period}
          options={USUAL_PERIODS}
          textOf={(name) => t.report.usual[name]}
          value={USUAL_PERIODS.find(
            (name) => usual[name].from === from.value && usual[name].to === to.value,
          )}
          onChange={(name) => choose(usual[name])}
        />
        <DateField form={form} name="from" label={t.report.from} rule={t.rule.dueDate} />
        <DateField form={form} name="to" label={t.report.to} rule={t.report.endsEarly} />
      </ScreenBody>
    </Screen>
  );
}
