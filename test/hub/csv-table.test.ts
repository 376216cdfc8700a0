import { readCsvTable, writeCsvTable } from '@stammweg/backend/src/master-csv/csv-table';
import { describe, expect, test } from 'vitest';

const COLUMNS = ['id', 'forestDistrict', 'lat'];
const CLEAN_TEXT = 'id;forestDistrict;lat\r\nA;Großmühle, Süd;49,5\r\n';

function readCells(content: string | Buffer) {
  return readCsvTable(Buffer.from(content), COLUMNS, ['id', 'lat']).rows.map(({ cells }) => cells);
}

describe('reading CSV', () => {
  test.each([
    ['UTF-8', CLEAN_TEXT],
    ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
    ['Windows-1252', Buffer.from(CLEAN_TEXT, 'latin1')],
    ['UTF-16 with tabs', Buffer.from(`\uFEFF${CLEAN_TEXT.replaceAll(';', '\t')}`, 'utf16le')],
    ['decomposed umlauts', CLEAN_TEXT.normalize('NFD')],
    ['commas and quotes', 'id,forestDistrict,lat\nA,"Großmühle, Süd","49,5"'],
    ['other header spellings', ' ID ;Forest district;LAT\nA;Großmühle, Süd;49,5'],
    ['a title row', `Sites, 2027, north, final;;\n;;\n${CLEAN_TEXT}`],
    ['a separator hint', `sep=;\n${CLEAN_TEXT}`],
    ['empty rows and columns', 'id;forestDistrict;lat;;\n\n;;;;\nA;Großmühle, Süd;49,5;;\n;;;;\n'],
  ])('accepts %s', (_title, content) => {
    expect(readCells(content)).toEqual([{ id: 'A', forestDistrict: 'Großmühle, Süd', lat: '49,5' }]);
  });

  test.each([
    ['an empty file', '', /no header/],
    ['a workbook', 'PK\u0003\u0004\0\0', /not CSV/],
    ['a missing column', 'id;forestDistrict\nA;B', /Row 1: .* columns: lat/],
    ['a repeated column', 'id;lat;lat\nA;1;2', /column lat twice/],
    ['an unquoted decimal comma', 'id,lat\nA,49,5', /Row 2, column 3/],
    ['an unclosed quote', 'id;lat\nA;1\n"B;2\nC;3', /Row 3/],
  ])('refuses %s', (_title, content, message) => {
    expect(() => readCells(content)).toThrow(message);
  });

  test('reports unknown columns', () => {
    expect(readCsvTable(Buffer.from('id;Remark\nA;B'), COLUMNS, []).ignoredColumns).toEqual(['Remark']);
  });
});

describe.each(['=1+1', '+49 30 1', '-1+1', '@SUM(A1)', "'=1+1"])('the exported cell %s', (text) => {
  const csv = writeCsvTable(['id', 'lat'], [{ id: text, lat: '-1,5' }]);

  test('is escaped', () => {
    expect(csv).toContain(`"'${text}";-1,5`);
  });

  test('is read back unchanged', () => {
    expect(readCells(csv)).toEqual([{ id: text, lat: '-1,5' }]);
  });
});
