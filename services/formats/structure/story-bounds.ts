import type { Section } from '@/services/formats/structure/sections'

const BEFORE_STORY =
  /^(?:(?:general )?introduction|(?:table of )?contents|title[ -]?page|copyright)\b/i
const BEFORE_FIRST_CHAPTER = /dedicat|preface|foreword/i
const AFTER_STORY =
  /^(?:about the author|acknowledge?ments|afterword|appendix|also by)\b|excerpt|extract\b|preview|peek|teaser|sample|read on for|guide|discussion/i
const PROLOGUE = /prolog|prelude/i
/** A preview has its book's opening chapters only. */
const MAX_PREVIEW_CHAPTERS = 3
const MAX_SHARE_BEYOND = 0.2

/** An anthology has "Introduction" or "About the Author" beside each of its stories. */
const recurs = (title: string, sections: Section[]) =>
  sections.filter((section) => section.title === title).length > 2

/** A blurb or an essay is still front matter if a title page or an introduction follows. */
export function earliestStart(sections: Section[], bookSize: number): number {
  let start = 0
  let lastPreliminary = 0
  let passed = 0
  for (const [i, section] of sections.entries()) {
    const { title, kind, numbered, parent, size } = section
    if (kind === 'story' || passed > bookSize * MAX_SHARE_BEYOND) break
    if (numbered) return Math.max(start, lastPreliminary)
    if (kind && !parent) {
      if (BEFORE_STORY.test(title)) {
        if (recurs(title, sections)) break
        start = i
      }
      if (BEFORE_FIRST_CHAPTER.test(title)) lastPreliminary = i
    }
    passed += size
  }
  return start
}

/** The first chapter of the author's next book is not this book's last. */
export function latestEnd(sections: Section[], bookSize: number): number {
  let end = sections.length
  let passed = 0
  for (let i = sections.length - 1; i > 0; i--) {
    const { title, kind, numbered, size } = sections[i]
    if (
      (kind === 'story' && !PROLOGUE.test(title)) ||
      (numbered?.number ?? 0) > MAX_PREVIEW_CHAPTERS ||
      passed > bookSize * MAX_SHARE_BEYOND
    )
      break
    if (kind && AFTER_STORY.test(title)) {
      if (recurs(title, sections)) break
      end = i
    }
    passed += size
  }
  return end
}
