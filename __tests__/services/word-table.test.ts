import fc from 'fast-check'
import Papa from 'papaparse'

import { toWordTable } from '@/services/export/word-table'

import { word } from '../support/words'

describe.each([
  ['csv', ','],
  ['tsv', '\t'],
])('%s', (format, delimiter) => {
  const tableWith = (example) =>
    toWordTable(
      [word('lantern', { gloss: 'ランタン', pos: 'n,v', example })],
      format,
    )
  const rowsOf = (table) =>
    Papa.parse(table, { delimiter, newline: '\r\n', skipEmptyLines: true }).data

  it('starts with a BOM and has the stated columns', () => {
    const table = tableWith('A lantern.')
    expect([...Buffer.from(table).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
    expect(rowsOf(table)).toEqual([
      ['lemma', 'gloss', 'pos', 'state', 'addedAt', 'example'],
      [
        'lantern',
        'ランタン',
        'n,v',
        'new',
        '2027-03-10T03:00:00.000Z',
        'A lantern.',
      ],
    ])
  })

  it('keeps quotes, commas, tabs and line breaks', () => {
    const unit = fc.constantFrom(
      '"',
      ',',
      '\t',
      '\n',
      '\r\n',
      ' ',
      '語',
      '<b>',
      '=',
    )
    fc.assert(
      fc.property(
        fc.constantFrom('"', 'A', '“'),
        fc.string({ unit }),
        (first, rest) => {
          expect(rowsOf(tableWith(first + rest))[1][5]).toBe(first + rest)
        },
      ),
      { seed: 1 },
    )
  })

  it.each(['=1+1', '+1', '-- he said', '@me', '=1\n+1', '\t=1'])(
    'keeps %j as text in a spreadsheet',
    (cell) => expect(rowsOf(tableWith(cell))[1][5]).toBe(`'${cell}`),
  )
})
