import { type BookLemma, MAX_SENTENCE_REFS, unpackRefs } from './book-lemma'

/** A BookLemma in the making. */
export type Tally = BookLemma & {
  /** Uses in the chapter being read. */
  inChapter: number
  refsWanted: number
}

const newTally = (lemma: string): Tally => ({
  lemma,
  countTotal: 0,
  countByChapter: [],
  sentenceRefs: [],
  inChapter: 0,
  refsWanted: MAX_SENTENCE_REFS,
})

/**
 * A capitalised word is a name unless the book also has it in lower case. That
 * is only known at the end, so until then it is counted apart.
 */
export function createTallies() {
  const counted = new Map<string, Tally>()
  const seenInLowerCase = new Set(['i'])
  const maybeNames = new Map<string, Tally[]>()

  function countedTally(lemma: string) {
    let tally = counted.get(lemma)
    if (tally === undefined) counted.set(lemma, (tally = newTally(lemma)))
    return tally
  }

  function tallyFor(lemma: string, spelling: string, capitalised: boolean) {
    if (!capitalised) seenInLowerCase.add(spelling)
    if (!capitalised || seenInLowerCase.has(spelling))
      return countedTally(lemma)

    let held = maybeNames.get(spelling)
    if (held === undefined) maybeNames.set(spelling, (held = []))
    let tally = held.find((other) => other.lemma === lemma)
    if (tally === undefined) held.push((tally = newTally(lemma)))
    return tally
  }

  function finish(): BookLemma[] {
    maybeNames.forEach((held, spelling) => {
      if (seenInLowerCase.has(spelling))
        for (const tally of held) merge(countedTally(tally.lemma), tally)
    })
    const lemmas: BookLemma[] = []
    counted.forEach(({ lemma, countTotal, countByChapter, sentenceRefs }) => {
      if (countTotal > 0)
        lemmas.push({ lemma, countTotal, countByChapter, sentenceRefs })
    })
    return lemmas
  }

  return { tallyFor, finish }
}

export type Tallies = ReturnType<typeof createTallies>

function merge(into: Tally, from: Tally) {
  into.countTotal += from.countTotal

  const counts = into.countByChapter
  for (let i = 0, at = 0; i < from.countByChapter.length; i += 2) {
    const chapterIndex = from.countByChapter[i]
    while (counts[at] < chapterIndex) at += 2
    if (counts[at] !== chapterIndex) counts.splice(at, 0, chapterIndex, 0)
    counts[at + 1] += from.countByChapter[i + 1]
  }

  const refs = into.sentenceRefs
  let at = 0
  for (const { chapterIndex, offset, length } of unpackRefs(
    from.sentenceRefs,
  )) {
    while (
      refs[at] < chapterIndex ||
      (refs[at] === chapterIndex && refs[at + 1] < offset)
    )
      at += 3
    refs.splice(at, 0, chapterIndex, offset, length)
  }
  refs.length = Math.min(refs.length, MAX_SENTENCE_REFS * 3)
}
