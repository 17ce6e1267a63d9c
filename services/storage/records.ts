import * as v from 'valibot'

import { DAILY_LIMIT_RANGE, TARGET_RANGE } from '@/constants/ranges'

/** Raise it, with a migration, whenever a stored shape changes. */
export const STORAGE_FORMAT = 2

// Every word is checked at launch, and on Hermes a `pipe` costs several times a `custom`.
const between = (least: number, most = Number.MAX_SAFE_INTEGER) =>
  v.custom<number>(
    (value) =>
      typeof value === 'number' &&
      value % 1 === 0 &&
      value >= least &&
      value <= most,
  )
const matching = (pattern: RegExp) =>
  v.custom<string>((value) => typeof value === 'string' && pattern.test(value))

/** Checks a long list natively; a schema per item would take seconds on Hermes. */
const listOf = <Item>(isItem: (item: unknown) => boolean) =>
  v.custom<Item[]>((list) => Array.isArray(list) && list.every(isItem))

const count = between(0)
const numbers = listOf<number>(Number.isInteger)
const instant = matching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/)
const localDate = matching(v.ISO_DATE_REGEX)
const stage = between(0, 6)

export const KEY_WORD_ORDERS = ['count', 'appearance', 'book-count'] as const
export type KeyWordOrder = (typeof KEY_WORD_ORDERS)[number]

export const ProfileSchema = v.object({
  /** Absent until the level check is done. */
  levelRank: v.optional(count),
  /** The band to which the reader declined to be raised. */
  declinedRank: v.optional(count),
  targetCoverage: between(TARGET_RANGE.least, TARGET_RANGE.most),
  dailyNewLimit: between(DAILY_LIMIT_RANGE.least, DAILY_LIMIT_RANGE.most),
  reminderTime: v.optional(v.pipe(v.string(), v.isoTime())),
  keyWordOrder: v.optional(v.picklist(KEY_WORD_ORDERS)),
  activityDays: v.array(localDate),
  newAddedToday: count,
  newAddedDate: v.string(),
})
export type Profile = v.InferOutput<typeof ProfileSchema>

/** The fields of a damaged profile that are still good, and its good days. */
export function soundFieldsOf(damaged: object): Partial<Profile> {
  const fields: Record<string, unknown> = { ...damaged }
  if (Array.isArray(fields.activityDays))
    fields.activityDays = fields.activityDays.filter((day) =>
      v.is(localDate, day),
    )
  return Object.fromEntries(
    Object.entries(ProfileSchema.entries)
      .filter(([name, schema]) => v.is(schema, fields[name]))
      .map(([name]) => [name, fields[name]]),
  )
}

export const BookSchema = v.object({
  id: v.string(),
  title: v.string(),
  author: v.optional(v.string()),
  format: v.picklist(['txt', 'epub', 'pdf']),
  importedAt: instant,
  status: v.picklist(['parsing', 'ready', 'failed']),
  totalTokens: count,
  currentChapterIndex: count,
  /** The furthest chapter that the reader has prepared. */
  preparedChapterIndex: v.optional(count),
  coverImageUrl: v.optional(v.string()),
  isbn: v.optional(v.string()),
  fileName: v.string(),
  /** SHA-256 of the file, to notice a second import. */
  fingerprint: v.string(),
  chapterCount: count,
  division: v.picklist(['chapters', 'parts']),
  leftOut: v.array(v.string()),
  /** Lemmas that the reader marked as names in this book. */
  names: v.array(v.string()),
})
export type Book = v.InferOutput<typeof BookSchema>

/** A chapter's text is a record of its own, so that it loads only when quoted. */
export const ChaptersSchema = v.array(
  v.object({
    id: v.string(),
    index: count,
    title: v.string(),
    tokenCount: count,
    /** start, end, start, end… of what the file marks as not English. */
    foreignSpans: v.optional(numbers),
  }),
)
export type Chapter = v.InferOutput<typeof ChaptersSchema>[number]

export const ChapterTextSchema = v.string()

/** BookLemma records are stored as columns, so the Library reads only the totals. */
export const LemmaTotalsSchema = v.pipe(
  v.object({
    lemma: listOf<string>((item) => typeof item === 'string'),
    countTotal: numbers,
  }),
  v.check(({ lemma, countTotal }) => lemma.length === countTotal.length),
)
export const LemmaColumnSchema = listOf<number[]>(Array.isArray)

export const ExpressionsSchema = v.array(
  v.object({
    lemma: v.string(),
    countTotal: count,
    countByChapter: numbers,
    sentenceRefs: numbers,
  }),
)

/** A ready book that has yet to take in the words whose own book is gone. */
export const ArrivalSchema = v.object({
  /** Leaves out the words added since. */
  addedBefore: v.optional(instant),
})
export type Arrival = v.InferOutput<typeof ArrivalSchema>

export const WORD_STATES = ['new', 'learning', 'review', 'known'] as const

export const WordSchema = v.object({
  lemma: v.string(),
  state: v.picklist(WORD_STATES),
  gloss: v.string(),
  pos: v.string(),
  frequencyRank: count,
  stage,
  dueAt: v.optional(instant),
  addedAt: instant,
  /** When it was last graded. */
  gradedAt: v.optional(instant),
  lapses: count,
  sourceBookId: v.optional(v.string()),
  /** The chapter on whose study card it was answered. */
  sourceChapterIndex: v.optional(count),
})
export type Word = v.InferOutput<typeof WordSchema>
export type WordState = Word['state']

export const ReviewLogSchema = v.object({
  id: v.string(),
  lemma: v.string(),
  at: instant,
  grade: v.picklist(['again', 'hard', 'good']),
  stageBefore: stage,
  stageAfter: stage,
})
export type ReviewLog = v.InferOutput<typeof ReviewLogSchema>
export type Grade = ReviewLog['grade']

export const ReviewCountSchema = count

const SentenceSchema = v.object({
  chapterIndex: count,
  chapterTitle: v.string(),
  text: v.string(),
  /** The word's place in `text`. */
  start: count,
  end: count,
})
export type Sentence = v.InferOutput<typeof SentenceSchema>

/** What a word keeps of a deleted book. */
export const KeptSentenceSchema = v.object({
  bookId: v.string(),
  sentence: SentenceSchema,
})
