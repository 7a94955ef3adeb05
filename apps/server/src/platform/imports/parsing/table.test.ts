import { randomBytes } from 'node:crypto';

import { MAX_IMPORT_ROW_COUNT } from '@atrium/domain/imports/limits';
import fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { formatCsv } from './csv.ts';
import { describeGrid, parseGrid } from './table.ts';

const knownHeadings = new Set(['name', 'notes', 'amount']);
const CLEAN_CSV = 'Name,Notes\nFrançois,"Owes 5 €, soon"\nZoë,None\n';
const CLEAN_ROWS = [
  ['François', 'Owes 5 €, soon'],
  ['Zoë', 'None'],
];

function readGrid(content) {
  return parseGrid({ file: Buffer.from(content), knownHeadings });
}

async function readCells(content) {
  return (await readGrid(content)).rows.map((row) => row.cells);
}

test.each([
  ['UTF-8 without a byte order mark', CLEAN_CSV],
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
  ['Windows-1252', Buffer.from(CLEAN_CSV.replace('€', '\x80'), 'latin1')],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
  ['semicolons', 'Name;Notes\nFrançois;Owes 5 €, soon\nZoë;None'],
  ["Excel's separator line", 'sep=;\nName;Notes\nFrançois;Owes 5 €, soon\nZoë;None'],
  ['tabs', 'NAME\tNOTES\nFrançois\tOwes 5 €, soon\nZoë\tNone'],
  ['spaces after separators', 'Name, Notes\nFrançois, "Owes 5 €, soon"\nZoë, None'],
  ['mixed line ends', 'Name,Notes\r\nFrançois,"Owes 5 €, soon"\nZoë,None\r'],
  ['empty rows', 'Name,Notes\n\nFrançois,"Owes 5 €, soon"\n  \nZoë,None\n,\n,\n'],
  ['a title above the header', `Customers, north, 2027\n\n${CLEAN_CSV}`],
])('a file with %s reads like a clean one', async (_variant, content) => {
  expect(await readCells(content)).toEqual(CLEAN_ROWS);
});

test('rows keep the numbers that a spreadsheet shows', async () => {
  const { rows } = await readGrid('Title\n\nName,Notes\nAda,"two\nlines"\n\nBo,x');

  expect(rows.map((row) => row.number)).toEqual([4, 6]);
});

test('a file without a header keeps its first row', async () => {
  expect(await readCells('Ada,ada@north.example\nBo,bo@north.example')).toHaveLength(2);
});

test('a row with more cells than the header is marked, not shifted', async () => {
  const { rows } = await readGrid('Name,Notes\nLind, Ada,Calls on Fridays');

  expect(rows[0].error).toMatch(/more cells than the header/);
});

test('a last row of totals is marked', async () => {
  const { rows } = await readGrid('Name,Amount\nTotal,5\nAda,7\nTotal,12');

  expect(rows.map((row) => row.error)).toEqual([undefined, undefined, 'This is a row of totals.']);
});

test.each([
  ['an unclosed quote', 'Name,Notes\nAda,"open\nBo,x', /Row 2 has a quotation mark/],
  ['a PDF', '%PDF-1.7\n', /not a table/],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls format/],
  ['another kind of archive', zipSync({ 'a.txt': new Uint8Array(1) }), /not an Excel workbook/],
  ['too many rows', `Name\n${'a\n'.repeat(2 * MAX_IMPORT_ROW_COUNT)}`, /more than 100,000 rows/],
])('%s is refused with its cause', async (_cause, content, expected) => {
  await expect(readGrid(content)).rejects.toThrow(expected);
});

test('a workbook that declares a gigabyte is refused before it is unpacked', async () => {
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(2 ** 21) }));
  const uncompressedSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(2 ** 30, uncompressedSizeOffset);

  await expect(readGrid(archive)).rejects.toThrow(/unpacks to more than/);
});

test("a workbook's dates and numbers are never ambiguous", async () => {
  const data = [
    ['Name', 'Amount', 'Due'],
    ['Ada', 1.255, new Date('2027-03-04')],
  ];
  const grid = await readGrid(await writeXlsxFile(data, { dateFormat: 'dd/mm/yyyy' }).toBuffer());

  expect(grid.rows[0].cells).toEqual(['Ada', 1.255, '2027-03-04']);
  expect(describeGrid(grid).columns.map((column) => column.ambiguities)).toEqual([{}, {}, {}]);
});

test("a formula's error is not read as an empty cell", async () => {
  const entries = unzipSync(
    await writeXlsxFile([
      ['Name', 'Amount'],
      ['Ada', 5],
    ]).toBuffer(),
  );
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(entries[sheetPath]).replace(
    /<c r="B2".*?<\/c>/,
    '<c r="B2" t="e"><v>#DIV/0!</v></c>',
  );

  expect(await readCells(zipSync({ ...entries, [sheetPath]: Buffer.from(xml) }))).toEqual([
    ['Ada', '#DIV/0!'],
  ]);
});

test('the sheet with the known headings is read, and named', async () => {
  const sheets = [
    { sheet: 'Read me', data: [['Fill in the next sheet']] },
    { sheet: 'People', data: [['Name'], ['Ada']] },
  ];

  expect(await readGrid(await writeXlsxFile(sheets).toBuffer())).toMatchObject({
    rows: [{ cells: ['Ada'] }],
    notes: ['Only the sheet “People” is imported.'],
  });
});

const cellText = fc
  .string({ unit: fc.constantFrom('=', '+', '-', '@', "'", '"', ',', ';', '\n', '\t', ' ', 'a', '1') })
  .map((text) => text.trim());

test('exported text reads back the same', async () => {
  const property = fc.asyncProperty(cellText, async (text) => {
    expect(
      await readCells(
        formatCsv([
          ['Name', 'Notes'],
          ['Ada', text],
        ]),
      ),
    ).toEqual([['Ada', text]]);
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each(['=1+1', '+44 20', '-2+3', '@SUM(A1)', '=A1\nsecond line'])(
  '%j is not exported as a formula',
  (text) => {
    expect(Papa.parse(formatCsv([[text]])).data[0]).toEqual([`'${text}`]);
  },
);
