import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { test } from '../../../../test/support/agencyTest';
import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES } from './limits';

const HEADER = 'Date,Water,Town,Species,Count,Size,Latitude,Longitude';
const ROW = '2027-04-05,Test Pond,Augusta,Brook trout,1200,9,44.31,-69.78';

const expectedPlaces = [
  {
    name: 'Test Pond',
    town: 'Augusta',
    lat: 44.31,
    lng: -69.78,
    stockings: [{ date: '2027-04-05', species: 'Brook trout', count: 1200, sizeInches: 9 }],
  },
];

const savedForms = {
  'a byte-order mark': `\uFEFF${HEADER}\r\n${ROW}\r\n`,
  'UTF-16 and tabs': Buffer.from(`\uFEFF${HEADER}\r\n${ROW}`.replaceAll(',', '\t'), 'utf16le'),
  'semicolons and decimal commas': `${HEADER}\n${ROW}`.replaceAll(',', ';').replaceAll('.', ','),
  'a note that mentions a total': `${HEADER},Note\n${ROW},two loads in total`,
  'totals under every numeric column': `${HEADER}\n${ROW}\nTOTAL,,,,1200,9,44.31,-69.78`,
  'CR line ends': `${HEADER}\r${ROW}\r`,
  'a title, empty rows, totals and a footnote': `Stocking report, spring\n\n${HEADER}\n,,,\n${ROW}\n${HEADER}\nTotal,,,,1200\n\nPrinted May 1`,
  'typed values': `${HEADER}\n4/5/27, test  p ,AUGUSTA,bkt,"1,200",8-10",44.31,-69.78`,
  'other header spellings': `DATE STOCKED,water_body,City/Town,SPP,QTY,SIZE (inch),Y_coord,X_coord\n${ROW}`,
};

test.for(Object.entries(savedForms))('reads a file with %s', async ([, content], { agency }) => {
  const { errorOutput } = await agency.importContent('stocking', 'report.csv', content);
  expect(errorOutput).toBe('');
  expect(await agency.listPlaces()).toMatchObject(expectedPlaces);
});

const hatcheryRows = [
  [
    'WATER',
    'TOWN',
    'SPP',
    'QTYRequested',
    'QTYDelivered',
    'mm',
    'Inches',
    'DeliveryDate',
    'Lat',
    'Lon',
    'NOTE',
  ],
  [
    'TEST P',
    'Augusta',
    'BKT',
    1500,
    1200,
    229,
    9,
    new Date('2027-04-05'),
    44.31,
    -69.78,
    'Gate code 4711',
  ],
];

function buildWorkbook(rowsBySheetName: Record<string, unknown[][]>) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'm/d/yy',
  }));
  return writeExcelFile(sheets).toBuffer();
}

test('a workbook gives delivered counts and Excel dates from the sheet that fits', async ({
  agency,
}) => {
  await agency.importContent(
    'stocking',
    'report.xlsx',
    await buildWorkbook({ Cover: [['Spring']], Data: hatcheryRows }),
  );
  expect(await agency.listPlaces()).toMatchObject(expectedPlaces);
});

test('a column that no field names is never published', async ({ agency }) => {
  const { output } = await agency.importContent(
    'stocking',
    'report.xlsx',
    await buildWorkbook({ Data: hatcheryRows }),
  );
  expect(output).toContain('Columns left out: QTYRequested, mm, NOTE.');
  expect(JSON.stringify(await agency.listPlaces())).not.toContain('Gate code');
});

test('a workbook with two sheets that fit needs --sheet', async ({ agency }) => {
  await agency.saveFile(
    'report.xlsx',
    await buildWorkbook({ North: hatcheryRows, South: hatcheryRows }),
  );
  expect((await agency.runAgency('import', 'stocking', 'report.xlsx')).errorOutput).toContain(
    '"North", "South". Choose one with --sheet.',
  );
  expect(
    (await agency.runAgency('import', 'stocking', 'report.xlsx', '--sheet', 'south')).exitCode,
  ).toBe(0);
});

test('an unknown header needs --column', async ({ agency }) => {
  const lines = [HEADER.replace('Count', 'Head'), ROW];
  expect((await agency.importCsv('stocking', lines)).errorOutput).toContain(
    '--column count="HEADER"',
  );
  await agency.importCsv('stocking', lines, '--column', 'count=Head');
  expect(await agency.listPlaces()).toMatchObject(expectedPlaces);
});

test('row numbers count titles and empty rows, as a spreadsheet does', async ({ agency }) => {
  const rows = [['Title'], [], HEADER.split(','), [], ROW.replace('1200', 'x').split(',')];
  const csvResult = await agency.importCsv(
    'stocking',
    rows.map(cells => cells.join(',')),
  );
  const workbookResult = await agency.importContent(
    'stocking',
    'report.xlsx',
    await buildWorkbook({ Data: rows }),
  );
  expect(csvResult.errorOutput).toContain('Row 5, column "Count"');
  expect(workbookResult.errorOutput).toBe(csvResult.errorOutput);
});

test.for([
  ['is empty', 'report.csv', ''],
  ['has no rows to publish', 'report.csv', HEADER],
  ['Row 2 is not valid CSV', 'report.csv', `${HEADER}\n"${ROW}`],
  ['could both be the count', 'report.csv', `${HEADER},Qty\n${ROW},5`],
  [
    'save the file as "CSV UTF-8"',
    'report.csv',
    Buffer.from(`${HEADER}\n${ROW.replace('Test', 'Café')}`, 'latin1'),
  ],
  ['has a control character', 'report.csv', `${HEADER}\n${ROW.replace('Test', 'Te\0st')}`],
  [
    'stray quotation mark',
    'report.csv',
    [HEADER, ROW, ROW].join('\n').replaceAll('Test Pond', '"'),
  ],
  ['is damaged', 'report.xlsx', HEADER],
  ['Save it as an Excel workbook', 'report.xls', HEADER],
])('a refusal names its cause: %s', async ([expectedCause, fileName, content], { agency }) => {
  const { exitCode, errorOutput } = await agency.importContent(
    'stocking',
    fileName,
    content,
    '--replace',
  );
  expect(exitCode).toBe(1);
  expect(errorOutput).toContain(expectedCause);
});

test('a file over the size limit is refused', async ({ agency }) => {
  await agency.saveFile('report.csv', '');
  await truncate(join(agency.directory, 'report.csv'), MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE + 1);
  const { errorOutput } = await agency.runAgency('import', 'stocking', 'report.csv');
  expect(errorOutput).toContain('over the limit of 25 MB');
});
