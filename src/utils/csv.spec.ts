import * as fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { readCsv, writeCsv } from './csv.ts';

const COLUMNS = { name: ['company'], privacyEmail: ['e-mail'] };
const cellsOf = (text) => readCsv(text, COLUMNS).rows.map(({ cells }) => cells);

describe('readCsv', () => {
  it.each([
    ['a byte order mark', '\uFEFFname,privacyEmail\r\nShop,a@shop.example\r\n'],
    ['semicolons under a sep line', 'sep=;\nname;privacyEmail\nShop;a@shop.example'],
    ['title and empty rows', 'Our list, 2027\n;\nname;e-mail\n;\nShop;a@shop.example\n\n'],
    ['a title that is a heading too', 'Company\nname\te-mail\nShop\ta@shop.example'],
    ['other spellings and order', ' PRIVACY_EMAIL , Company \n a@shop.example , Shop '],
    ['a line of sums', 'name,e-mail,count\nShop,a@shop.example,3\nTotal,,3'],
    ['a repeated header', 'name,e-mail\nShop,a@shop.example\nname,e-mail'],
  ])('reads %s', (_name, text) => {
    expect(cellsOf(text)).toEqual([{ name: 'Shop', privacyEmail: 'a@shop.example' }]);
  });

  it('numbers rows as a spreadsheet does, and marks those that do not fit', () => {
    const table = readCsv('Title\nname,notes\n"Two\nlines",x\nA, Inc.,x\n"Open,x', COLUMNS);
    expect(table.rows.map(({ row, broken }) => [row, broken])).toEqual([
      [3, false],
      [4, true],
      [5, true],
    ]);
    expect(table.ignored).toEqual(['notes']);
  });

  it('finds no table without a known heading', () => {
    expect(readCsv('a,b\n1,2', COLUMNS)).toBeUndefined();
  });

  it('gives back any cells, whatever the separator', async () => {
    const cell = fc.string({ unit: fc.constantFrom(...'ab é,;|"\n\t') }).map((text) => `x${text}x`);
    const rows = fc.array(fc.record({ name: cell, privacyEmail: cell }), { minLength: 1 });
    await fc.assert(
      fc.property(rows, fc.constantFrom(',', ';', '\t', '|'), (data, delimiter) => {
        expect(cellsOf(Papa.unparse(data, { delimiter }))).toEqual(data);
      }),
    );
  });
});

describe('writeCsv', () => {
  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t1', '=1\n+1', 'A;=1+1;'])(
    'leaves no formula in %j, whichever separator the spreadsheet expects',
    (text) => {
      for (const delimiter of [',', ';']) {
        const cells = Papa.parse(writeCsv([['id', text]]), { delimiter }).data.flat();
        expect(cells.filter((cell) => /^\s*[=+\-@]|^\t/.test(cell))).toEqual([]);
      }
    },
  );
});
