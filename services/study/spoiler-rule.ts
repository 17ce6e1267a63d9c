import { unpackRefs } from '@/services/analysis/book-lemma'
import { sentenceAround } from '@/services/analysis/sentences'
import type { BookContent } from '@/services/storage/book-content'
import type { Sentence } from '@/services/storage/records'

/** Where a sentence is to be shown. */
export type Occasion =
  /** A chapter's preview and its study session, or with no chapter the whole book's. */
  | { kind: 'study'; chapterIndex?: number }
  /** The same card, when the reader asks for the prepared chapter's own sentences. */
  | { kind: 'this-chapter'; chapterIndex: number }
  /** Review, word detail and export, with the chapter on whose study card the word was answered. */
  | { kind: 'recall'; chapterIndex?: number }

const SENTENCES_SHOWN = { study: 3, 'this-chapter': 3, recall: 1 }

function lastAllowedChapter({ kind, chapterIndex }: Occasion, current: number) {
  if (chapterIndex === undefined) return current + 1
  return Math.max(chapterIndex, kind === 'recall' ? current + 1 : current)
}

async function usesOf(content: BookContent, lemma: string, occasion: Occasion) {
  const record =
    occasion.kind === 'this-chapter'
      ? (await content.lemmasIn(occasion.chapterIndex)).find(
          (own) => own.lemma === lemma,
        )
      : content.findLemma(lemma)
  return unpackRefs(record?.sentenceRefs ?? [])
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
  const uses = await usesOf(content, lemma, occasion)
  for (const { chapterIndex, offset, length } of uses) {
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
