import { createStore } from 'zustand'

import { analyseBook } from '@/services/analysis/analyse-book'
import { dictionary } from '@/services/dictionary/bundled'
import { type Checkpoint, createCheckpoint, stage } from '@/services/pacing'
import {
  type BookContent,
  chapterReader,
  readChapterList,
  toBookContent,
  writeBookContent,
} from '@/services/storage/book-content'

import { save, storage } from './storage'
import { commitBook, findBook } from './stores/shelf.store'

const READING_SHARE = 0.1

/** The share done, by the id of each book that is being counted again or waits for it. */
export const rebuildStore = createStore<Record<string, number | undefined>>(
  () => ({}),
)

type Job = { result: Promise<BookContent | undefined>; run(): Promise<unknown> }

const jobs = new Map<string, Job>()
/** One book is counted at a time, since each holds its whole text in memory. */
let waiting: Job[] = []
let working = false

/** Undefined when some of the text is lost, since any counts would then be false. */
async function recount(
  bookId: string,
  checkpoint: Checkpoint,
): Promise<BookContent | undefined> {
  await checkpoint(0)
  if (findBook(bookId)?.status !== 'ready') return undefined
  const { database } = storage()
  const list = await readChapterList(database, bookId)
  if (!list) return undefined
  const readChapter = chapterReader(database, bookId)
  const texts = []
  for (const { index } of list) {
    await checkpoint((READING_SHARE * index) / list.length)
    const text = await readChapter(index)
    if (text === undefined) return undefined
    texts.push(text)
  }

  const analysis = await analyseBook(
    texts,
    dictionary,
    stage(checkpoint, READING_SHARE, 1),
    undefined,
    list.map(({ foreignSpans }) => foreignSpans),
  )
  const { tokenCounts, totalTokens } = analysis
  const chapters = list.map((chapter) => ({
    ...chapter,
    tokenCount: tokenCounts[chapter.index],
  }))
  await checkpoint(1)
  // Not awaited: the caller may be inside `save`, and a full disk must not close the book.
  void save(async () => {
    const book = findBook(bookId)
    if (book?.status !== 'ready') return
    await commitBook(database, bookId, { ...book, totalTokens })
    const content = { chapters, analysis }
    await writeBookContent(database, bookId, content, createCheckpoint())
  })
  return toBookContent(chapters, analysis, chapterReader(database, bookId))
}

async function workThroughJobs() {
  if (working) return
  working = true
  for (let job; (job = waiting.shift());) await job.run()
  working = false
}

function endJob(bookId: string) {
  jobs.delete(bookId)
  rebuildStore.setState({ [bookId]: undefined })
}

function addJob(bookId: string) {
  const isCurrent = () => jobs.get(bookId) === job
  const checkpoint = createCheckpoint(
    (share) => isCurrent() && rebuildStore.setState({ [bookId]: share }),
    () => !isCurrent(),
  )
  let start = () => {}
  const result = new Promise<void>((resolve) => (start = resolve))
    .then(() => recount(bookId, checkpoint))
    .finally(() => isCurrent() && endJob(bookId))
  const job: Job = {
    result,
    run() {
      start()
      return Promise.allSettled([result])
    },
  }
  jobs.set(bookId, job)
  waiting.push(job)
  rebuildStore.setState({ [bookId]: 0 })
  void workThroughJobs()
  return job
}

/** Counts a book again from its stored chapters. Rejects with `Cancelled` once it is stopped. */
export const rebuild = (bookId: string) =>
  (jobs.get(bookId) ?? addJob(bookId)).result

/** Lets the book that the reader is waiting for go next. */
export function hurryRebuild(bookId: string) {
  const job = jobs.get(bookId)
  if (job && waiting.includes(job))
    waiting = [job, ...waiting.filter((other) => other !== job)]
}

/** With no id, stops them all. */
export function stopRebuild(bookId?: string) {
  for (const id of bookId === undefined ? [...jobs.keys()] : [bookId])
    endJob(id)
}
