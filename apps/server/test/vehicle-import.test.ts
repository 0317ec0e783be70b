import { t, targetsByAxle } from '@fleet-tyres/shared';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { addFleet } from './support/fleet';
import { startServer } from './support/server';

const LIST = [
  ['Sample fleet, March'],
  [],
  ['Unit No.', 'Licence plate', 'Vehicle type', 'Axles', 'Home depot', 'Tyre pressure (bar)'],
  ['007', 'sa11 mpl', 'Tractor unit', '2-4-4', 'MAIN DEPOT', '8,5'],
  [],
  ['', 'SA22-MPL', 'van', '', '', '4'],
  ['12', '', 'Rigid', '2-4', '', ''],
  ['13', 'SA11MPL', 'Rigid', '2-4', '', ''],
];

const csv = (rows, separator = ',', newline = '\n') =>
  rows
    .map((cells) => cells.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator))
    .join(newline);

const xlsx = (rows) => writeWorkbook(rows).toBuffer();

const summaryOf = (vehicle) =>
  [
    vehicle.registration,
    vehicle.fleetNumber,
    vehicle.type,
    vehicle.layoutCode,
    targetsByAxle(vehicle).join('/'),
  ].join(' | ');

let server;
let fleet;
beforeAll(async () => {
  server = await startServer();
  fleet = await addFleet(server);
});
afterAll(() => server.stop());

const send = (content, fields = {}, { manager } = fleet) =>
  manager.api.importVehicles({ file: new Blob([content]), name: 'list', fields });
const preview = (content, fields = {}) => send(content, { dryRun: 'true', type: 'rigid', ...fields });

it.each([
  ['commas', () => csv(LIST)],
  ['semicolons, a byte-order mark and Windows line ends', () => `\ufeff${csv(LIST, ';', '\r\n')}`],
  ['tabs and capitals', () => csv(LIST, '\t').toUpperCase()],
  ['a workbook', () => xlsx(LIST)],
])('reads a list saved with %s', async (_, file) => {
  const result = await preview(await file(), { layoutCode: '2-2' });
  expect(result.preview.map(summaryOf)).toEqual([
    'SA11 MPL | 007 | tractor | 2-4-4 | 850/850/850',
    'SA22-MPL |  | van | 2-2 | 400/400',
  ]);
  expect(result).toMatchObject({
    added: 2,
    unchanged: 0,
    problems: [
      { row: 7, message: 'No registration' },
      { row: 8, message: 'SA11MPL repeats row 4' },
    ],
  });
});

it('adds good rows once, leaves existing vehicles alone and completes a "Not listed" one', async () => {
  const own = await addFleet(server);
  await own.raise();
  await own.manager.api.removeVehicle({ params: own.vehicle });
  const hired = await own.raise({ vehicleId: null, registration: 'HIRE1' });
  const file = [
    'Reg',
    'ab12 cde',
    'hire 1',
    ...Array.from({ length: 450 }, (_, number) => `SA${number}`),
  ].join('\n');
  const run = () => send(file, { type: 'van', targetKpa: '413.685' }, own);

  const both = await Promise.all([run(), run()]);
  expect(both[0].added + both[1].added).toBe(451);
  expect(await run()).toMatchObject({ added: 0, unchanged: 452, problems: [], archived: ['AB12CDE'] });
  const { items } = await own.manager.api.vehicleFeed({ query: {} });
  expect(items).toHaveLength(452);
  expect(items.find(({ id }) => id === own.vehicle.id)).toMatchObject({ type: 'rigid', archived: true });
  expect(summaryOf(items.find(({ id, unlisted }) => id === hired.vehicleId && !unlisted))).toBe(
    'HIRE 1 |  | van | 2-2 | 413.685/413.685',
  );
});

it('reads layouts and pressures as fleets write them', async () => {
  const rows = [
    'S1,Curtainsider trailer,3,130',
    'S2,Rigid,2+4+4,8/9/9.5 bar',
    'S3,Coach,4x2,"1,000"',
    'S4,,n/a,-',
  ];
  expect((await preview(['VRM,Type,Axles,Pressure', ...rows].join('\n'))).preview.map(summaryOf)).toEqual([
    'S1 |  | trailer | 2-2-2 | 896.318/896.318/896.318',
    'S2 |  | rigid | 2-4-4 | 800/900/950',
    'S3 |  | bus | 2-4 | 1000/1000',
    'S4 |  | rigid | 2-4 | 800/800',
  ]);
  expect((await preview('regNo,Front bar,Rear bar\nS1,8,7')).preview.map(summaryOf)).toEqual([
    'S1 |  | rigid | 2-4 | 800/700',
  ]);
});

it('names each bad row with its cause', async () => {
  const rows = {
    'S,,,,': 'Registration “S”: Registration must have 2 to 10',
    'S2,Boat,,,': 'Type “Boat”: Use tractor',
    'S3,,02-Apr,,': 'Axle layout “02-Apr”: The spreadsheet has turned this into a date',
    'S4,Rigid,3,,': 'Axle layout “3”: List the tyres on each axle',
    'S5,,,Leeds,': 'Depot “Leeds”: No active depot',
    'S6,,,,120': 'Pressure “120”: That is too low for a tyre',
    'S7,,,,800,5': 'more cells than there are headings',
    'Trailers,,,,': 'This is not a registration',
    'Total,,,,': 'This is not a registration',
  };
  const headings = 'Reg,Type,Layout,Depot,Pressure (kPa)';
  expect(await preview([headings, ...Object.keys(rows), headings].join('\n'))).toMatchObject({
    added: 0,
    problems: Object.values(rows).map((cause, index) => ({
      row: index + 2,
      message: expect.stringContaining(cause),
    })),
  });
});

it('finds the list among a workbook’s sheets, and names a layout that became a date', async () => {
  const date = { value: new Date('2027-04-02'), format: 'd-m' };
  const file = await xlsx([
    { sheet: 'Notes', data: [['Sample notes']] },
    {
      sheet: 'Fleet',
      data: [
        ['Reg', 'Layout'],
        ['S1', date],
      ],
    },
  ]);
  expect(await preview(file)).toMatchObject({
    otherSheets: ['Notes'],
    problems: [{ row: 2, message: expect.stringContaining('into a date') }],
  });
});

it('numbers rows as the spreadsheet does, and takes neither a title nor a heading for a vehicle', async () => {
  const rows = [[], [], ['', 'Number plates'], ['', 'Reg'], ['', 'S1'], [], ['', 'REG NO'], ['', 'S2']];
  for (const file of [csv(rows), await xlsx(rows)]) {
    expect(await preview(file)).toMatchObject({
      problems: [],
      preview: [
        { row: 5, registration: 'S1' },
        { row: 8, registration: 'S2' },
      ],
    });
  }
});

it('recognises every heading of its own template', async () => {
  const { columns, headings } = await preview(t('vehicleImport.template', { unit: 'psi' }));
  expect(Object.values(columns)).toHaveLength(headings.length);
});

it('lets the match of headings be corrected, and loses no row of a list that has none', async () => {
  const file = 'Kennzeichen,Location\nS1,M6 services';
  expect(await preview(file)).toMatchObject({ added: 0, headings: ['Kennzeichen', 'Location'] });
  await expect(send(file)).rejects.toThrow('No column of registrations was found');
  expect(await preview(file, { columns: '{"registration":0,"depotId":null}' })).toMatchObject({ added: 1 });
  expect(await preview('S1\nS2', { columns: '{"registration":0}' })).toMatchObject({ added: 2 });
});

describe('a file is refused whole', () => {
  async function withFarCell() {
    const parts = unzipSync(await xlsx([['Reg'], ['S1']]));
    const sheet = Object.keys(parts).find((name) => /worksheets\/sheet1\.xml$/.test(name));
    const far = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    return zipSync({ ...parts, [sheet]: strToU8(strFromU8(parts[sheet]).replace('</sheetData>', far)) });
  }

  it.each([
    ['is empty', () => '\n,,\n', 422, 'has no rows'],
    ['is not UTF-8', () => Buffer.from('Reg\nMÜ 123', 'latin1'), 422, 'CSV UTF-8'],
    ['has a quotation mark left open', () => 'Reg\nS1\n"S2\nS3', 422, 'row 3'],
    ['is a workbook cut short', async () => (await xlsx(LIST)).subarray(0, 900), 422, 'could not be read'],
    ['has 20,001 rows', () => `Reg${'\nS1'.repeat(20_001)}`, 413, '20,000 rows'],
    ['is over 5 MB', () => 'x'.repeat(5 * 1024 * 1024 + 1), 413, '5 MB'],
    [
      'unpacks past the limit',
      () => zipSync({ 'xl/workbook.xml': new Uint8Array(53_000_000) }, { level: 1 }),
      413,
      '50 MB',
    ],
    ['has a cell in the far corner', withFarCell, 413, 'far outside'],
  ])('when it %s', async (_, file, status, cause) => {
    await expect(preview(await file())).rejects.toMatchObject({
      problem: { status },
      message: expect.stringContaining(cause),
    });
  });
});
