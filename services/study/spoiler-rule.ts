import { unpackRefs } from '@/services/analysis/book-lemma'
import { sentenceAround } from '@/services/analysis/sentences'
import type { BookContent } from '@/services/storage/book-content'
import type { Sentence } from '@/services/storage/records'

/** Where a sentence is to be shown. */
export type Occasion =
  /** A chapter's preview and its study session, or with no chapter the whole book's. */
  | { kind: 'study'; chapterIndex?: number }
  /** Review, word detail and export, with the chapter whose preview gave the word. */
  | { kind: 'recall'; chapterIndex?: number }

const SENTENCES_SHOWN = { study: 3, recall: 1 }

function lastAllowedChapter({ kind, chapterIndex }: Occasion, current: number) {
  if (chapterIndex === undefined) return current + 1
  return Math.max(chapterIndex, kind === 'study' ? current : current + 1)
}

/** The one way from a book's text to a screen or a file: the earliest allowed sentences. */
export async function allowedSentences(
  content: BookContent,
  lemma: string,
  currentChapterIndex: number,
  occasion: Occasion,
): Promise<Sentence[]> {
  const last = lastAllowedChapter(occasion, currentChapterIndex)
  const sentences: Sentence[] = []
  for (const { chapterIndex, offset, length } of unpackRefs(
    content.findLemma(lemma)?.sentenceRefs ?? [],
  )) {
    if (
      chapterIndex > last ||
      sentences.length === SENTENCES_SHOWN[occasion.kind]
    )
      break
    const chapter = await content.readChapter(chapterIndex)
    if (chapter === undefined) continue
    const { start, end } = sentenceAround(chapter, offset)
    const text = chapter.slice(start, end)
    if (sentences.some((earlier) => earlier.text === text)) continue
    sentences.push({
      chapterIndex,
      chapterTitle: content.chapters[chapterIndex].title,
      text,
      start: offset - start,
      end: offset - start + length,
    })
  }
  return sentences
}
