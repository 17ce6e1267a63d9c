import { useMemo } from 'react'

import { bookCopy } from '@/constants/copy/book'
import { ROUTES } from '@/constants/routes'
import { measureChapters, risksSpoilers } from '@/services/study/chapters'
import { goTo } from '@/utils/navigation.helpers'

import { previewShortcuts } from './use-book-card'
import { useConfirmation } from './use-confirmation'
import { useScope } from './use-scope'

export function useBookDetail() {
  const { book, content, reader, profile, coverage, target } = useScope()
  const { question, ask } = useConfirmation()
  const chapters = useMemo(
    () => measureChapters(content, reader),
    [content, reader],
  )
  const [previewCurrent, previewNext] = previewShortcuts(book)
  return {
    book,
    chapters,
    outlook: { coverage, target, dailyNewLimit: profile.dailyNewLimit },
    previewCurrent,
    /** In the last chapter, that is all there is left to preview. */
    mainAction: previewNext ?? previewCurrent,
    spoilerWarning: question,
    openChapter(index: number) {
      const open = () => goTo(ROUTES.preview(book.id, index))
      if (!risksSpoilers(book, index)) return open()
      ask({
        ...bookCopy.spoilerWarning(chapters[index].title),
        onConfirm: open,
      })
    },
  }
}
