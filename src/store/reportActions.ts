import { saveDownload } from '../data/saveDownload';
import type { ReportPeriod } from '../domain/fleetFile/reportPeriods';
import { timeZoneSchema } from '../domain/records/profile';
import { REPORT_PATH, WORKBOOK_TYPE } from '../protocol/report';
import { client, currentWording, device } from './clientStore';
import { useClockStore } from './clockStore';

/** Without a period it is all that the account may see, with every reading. */
export async function shareReport(
  period: ReportPeriod | null,
  signal: AbortSignal,
  onProgress: (savedBytes: number) => void = () => undefined,
): Promise<void> {
  const query = new URLSearchParams({
    ...(period ?? { readings: 'all' }),
    language: currentWording().language,
    timeZone: timeZoneSchema.catch('UTC').parse(Intl.DateTimeFormat().resolvedOptions().timeZone),
  });
  const name = period
    ? `report-${period.from}-${period.to}`
    : `data-${useClockStore.getState().today}`;
  const download = await client().session.download(
    `${REPORT_PATH}?${query}`,
    WORKBOOK_TYPE,
    signal,
  );
  const file = device().files.startFile(`cranklight-${name}.xlsx`, WORKBOOK_TYPE);
  await saveDownload(download, file, onProgress);
  await file.share();
}
