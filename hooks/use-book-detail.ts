import { useMemo } from 'react'

import { bookCopy, chapterLabel } from '@/constants/copy/book'
import { ROUTES } from '@/constants/routes'
import { measureChapters, risksSpoilers } from '@/services/study/chapters'
import { goTo } from '@/utils/navigation.helpers'

import { previewShortcuts } from './chapter-actions'
import { useConfirmation } from './use-confirmation'
import { useKeyExpressions } from './use-key-expressions'
import { useScope } from './use-scope'

export function useBookDetail() {
  const scope = useScope()
  const { book, content, reader, profile, coverage, target } = scope
  const expressions = useKeyExpressions(scope)
  const { question, ask } = useConfirmation()
  const chapters = useMemo(
    () =>
      measureChapters(content, reader).map((chapter) => ({
        ...chapter,
        title: chapterLabel(chapter.title),
      })),
    [content, reader],
  )
  const shortcuts = previewShortcuts(book)
  return {
    book,
    chapters,
    unknownExpressions: expressions.length,
    outlook: { coverage, target, dailyNewLimit: profile.dailyNewLimit },
    mainAction:
      shortcuts.find(({ tone }) => tone === 'primary') ?? shortcuts[0],
    otherPreview: shortcuts.find(({ tone }) => tone !== 'primary'),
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
