import { useState } from 'react'

import { exportCopy } from '@/constants/copy/settings'
import { exportWords } from '@/controllers/export'
import { shareFile } from '@/services/device/files'
import { logError } from '@/services/error-log'
import { EXPORT_FORMATS, type ExportFormat } from '@/services/export/word-table'
import { announce } from '@/utils/toast.helpers'

import { useToday } from './use-clock'
import { useRebuildPercent } from './use-open-book'
import { useWordsByBook } from './use-words-by-book'

/** Each step of the progress draws the screen again, which costs more than the rows between. */
const STEPS = 20

export function useExport() {
  const { books, bookId, setBookId, words } = useWordsByBook()
  const [format, setFormat] = useState<ExportFormat>('csv')
  /** The share written, while an export runs. */
  const [progress, setProgress] = useState<number>()
  const [openBookId, setOpenBookId] = useState<string>()
  const rebuildPercent = useRebuildPercent(openBookId)
  const today = useToday()

  async function share() {
    setProgress(0)
    try {
      await shareFile({
        ...EXPORT_FORMATS[format],
        name: `words-${today}.${format}`,
        text: await exportWords(
          words,
          format,
          (share) => setProgress(Math.floor(share * STEPS) / STEPS),
          setOpenBookId,
        ),
      })
    } catch (error) {
      logError('export the words', error)
      announce(exportCopy.failed)
    }
    setProgress(undefined)
  }

  const count = words.length
  return {
    books,
    bookId,
    setBookId,
    format,
    setFormat,
    count,
    progress,
    rebuildPercent,
    share,
  }
}
