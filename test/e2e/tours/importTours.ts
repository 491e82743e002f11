import { signInToDemo, type Tour } from './tour';

export const importTours: Record<string, Tour> = {
  async importing(phone, site, stop) {
    const { t } = phone;
    await signInToDemo(phone, site);
    await phone.tap(t.fleet.more);
    await phone.tap(t.fleetImport.title);
    await phone.chooseFile(
      t.fleetImport.choose,
      'old.csv',
      Buffer.from('Name,Type\nBüs,bus', 'latin1'),
    );
    await stop('import-unreadable', t.fileFault.encoding);
    const rows = [
      'Name,Type,Year,Start-stop,Inspection',
      'Van 8,car,2019,no,2030-05-01',
      'Family car,,2015,,',
      'Hybrid,car,,yes,03/04/2030',
    ];
    await phone.chooseFile(t.fleetImport.choose, 'fleet.csv', rows.join('\n'));
    await stop('import-preview', t.fleetImport.confirm(2));
  },
};
