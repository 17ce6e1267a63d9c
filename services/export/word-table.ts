import Papa from 'papaparse'

import type { Word } from '@/services/storage/records'

export const EXPORT_FORMATS = {
  csv: {
    delimiter: ',',
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
  },
  tsv: {
    delimiter: '\t',
    mimeType: 'text/tab-separated-values',
    uti: 'public.tab-separated-values-text',
  },
}
export type ExportFormat = keyof typeof EXPORT_FORMATS

const COLUMNS = [
  'lemma',
  'gloss',
  'pos',
  'state',
  'addedAt',
  'example',
] as const

/** The library's own pattern misses a formula that has a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/

export function toWordTable(
  rows: (Word & { example: string })[],
  format: ExportFormat,
) {
  const table = Papa.unparse(
    {
      fields: [...COLUMNS],
      data: rows.map((row) => COLUMNS.map((column) => row[column])),
    },
    {
      delimiter: EXPORT_FORMATS[format].delimiter,
      escapeFormulae: FORMULA_START,
    },
  )
  return `${Papa.BYTE_ORDER_MARK}${table}\r\n`
}
