import writeExcelFile from 'write-excel-file/node';
import { signInToDemo, startOf, type Tour } from './tour';

const csvOf = (...rows: string[]) => rows.join('\n');

export const importTours: Record<string, Tour> = {
  async importing(phone, site, stop) {
    const { t } = phone;
    const words = t.fleetImport;
    await signInToDemo(phone, site);
    await phone.tap(t.fleet.more);
    await phone.tap(words.title);
    await stop('import-start', words.intro);
    await phone.chooseFile(words.choose, 'old.csv', Buffer.from('Name,Type\nBüs,bus', 'latin1'));
    await stop('import-unreadable', t.fileFault.encoding);

    await phone.chooseFile(
      words.choose,
      'ours.csv',
      csvOf(
        'Unit,Reg,Builder,Kept at,Miles,MOT due',
        '0101,XK16 ABC,Ford,Harbour,81234,31/05/2040',
        '0102,XK19 DEF,Iveco,Hillside,40417,14/09/2040',
      ),
    );
    await stop('import-columns', words.confirm(2));
    await phone.tap(/^Kept at/);
    await stop('import-column-sheet', words.importAs);
    await phone.tap(t.field.group, 'radio');

    await phone.chooseFile(
      words.chooseAnother,
      'unclear.csv',
      csvOf('Name,Type,MOT', 'Salt 1,Gritter,03/04/2040'),
    );
    await stop('import-questions', words.answerFirst);

    const rows = [
      'Van 80,XK16 ABC,car,2019,no,2040-05-01',
      'Family car,,,2011,,',
      'Hybrid,,car,1819,yes,',
    ];
    await phone.chooseFile(
      words.chooseAnother,
      'fleet.csv',
      csvOf('Name,Plate,Type,Year,Start-stop,Inspection', ...rows),
    );
    await phone
      .text(/^Van 80 /)
      .last()
      .scrollIntoViewIfNeeded();
    await stop('import-rows', words.confirm(2));

    await phone.chooseFile(
      words.chooseAnother,
      'plates.csv',
      csvOf('Name,Plate', 'Family car,XK16 ABC'),
    );
    await stop('import-unclear', words.mayBeKnownHint);
    await phone.tap(words.whichVehicle);
    await stop('import-match-sheet', words.newVehicle);
    await phone.tap(t.common.cancel);

    const sheets = [
      {
        sheet: 'Drivers',
        data: [
          ['Name', 'Phone'],
          ['Night shift', '555'],
        ],
      },
      {
        sheet: 'Vans',
        data: [
          ['Name', 'Type'],
          ['Family car', 'car'],
        ],
      },
    ];
    await phone.chooseFile(
      words.chooseAnother,
      'depot.xlsx',
      await writeExcelFile(sheets).toBuffer(),
    );
    await stop('import-sheets', words.nothing);

    await phone.page.route(`${site.url}/sync`, () => undefined);
    await phone.chooseFile(words.chooseAnother, 'large.csv', 'Name\nVan');
    await stop('import-reading', words.reading);
  },

  async reporting(phone, site, stop) {
    const { t } = phone;
    const isReport = (url: URL) => url.pathname === '/report';
    await signInToDemo(phone, site);
    await phone.tap(t.fleet.more);
    await phone.tap(t.report.title);
    await stop('report', t.report.intro);
    await phone.page.route(isReport, (route) => route.abort());
    await phone.tap(t.report.make);
    await stop('report-offline', t.failure.offline);
    await phone.page.route(isReport, () => undefined);
    await phone.tap(t.report.make);
    await stop('report-busy', t.common.cancel);
    await phone.tap(t.common.cancel);
    await phone.tap(startOf(`${t.report.to}:`));
    await phone.fill(t.report.to, '2020-01-01');
    await phone.tap(t.report.make);
    await stop('report-backwards', t.report.endsEarly);

    await phone.tap(t.common.back);
    await phone.openTab(t.settings.title);
    await phone.tap(startOf(t.settings.account));
    await phone.tap(t.report.myData);
    await phone.tap(t.report.download);
    await stop('my-data', t.report.received(t.format.oneDecimal(0)));
  },
};
