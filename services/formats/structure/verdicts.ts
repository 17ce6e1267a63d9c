import type { Draft } from '@/services/formats/draft'
import { type Facts, gatherFacts } from '@/services/formats/structure/facts'
import { MAX_PAGE } from '@/services/formats/structure/measure'
import {
  announcesPreview,
  type HeadingName,
} from '@/services/formats/structure/named-heading'
import type { Section, Verdict } from '@/services/formats/structure/shapes'
import {
  hasDialogue,
  isExercise,
  readsAsMatter,
} from '@/services/formats/structure/wording'
import { isListItem, isProse } from '@/services/formats/text/shape'

type Rule = [
  verdict: 'story' | 'matter',
  reason: string,
  applies: (section: Facts) => unknown,
]

/** Of a usual chapter. */
const SHORT_CHAPTER = 0.6

/** The first rule that applies decides. */
const RULES: Rule[] = [
  ['matter', 'written in Japanese', (section) => section.isJapanese],
  [
    'story',
    'holds most of the book',
    ({ share, size }) => share > 0.5 && size > MAX_PAGE,
  ],
  [
    'matter',
    'belongs to the matter above it',
    (section) => section.isUnderMatter,
  ],
  [
    'story',
    'a prologue, an epilogue or an extra chapter',
    ({ name }) => name === 'story',
  ],
  [
    'matter',
    'marked as front or back matter',
    (section) => section.isMarkedAsMatter,
  ],
  [
    'matter',
    'a list of questions',
    ({ chapters, blocks }) => chapters < SHORT_CHAPTER && isExercise(blocks),
  ],
  ['story', 'numbered in a series', ({ numbered }) => numbered],
  [
    'story',
    'has dialogue, whatever its heading',
    ({ title, isBeyondMatter, blocks }) =>
      !isBeyondMatter && !announcesPreview(title) && hasDialogue(blocks),
  ],
  [
    'matter',
    'its heading and place outweigh its size',
    (section) => evidenceAgainst(section) >= evidenceNeeded(section),
  ],
  ['story', 'stands between chapters', (section) => section.isAmidStory],
  [
    'matter',
    'a title page or a notice, with little prose',
    (section) => !section.hasEnoughProse,
  ],
]

const IN_DOUBT = { isStory: true, reason: 'prose with too little against it' }
const ALL_THERE_IS = { isStory: true, reason: 'the file has nothing else' }

const WEIGHTS: Record<HeadingName, number> = {
  story: 0,
  phrase: 1,
  end: 1,
  essay: 3,
  apparatus: 4,
  page: 3,
}

function evidenceAgainst(section: Facts) {
  const { name, isBeyondMatter } = section
  // An unnumbered title alone is no sign of matter.
  if (!name && !isBeyondMatter) return 0
  return (
    (name ? WEIGHTS[name] : 0) +
    (section.namesTheBook ? 2 : 0) +
    (isBeyondMatter ? 2 : 0) +
    (section.isOutsideNumbering ? 1 : 0) -
    (section.isAmidStory ? 2 : 0)
  )
}

/** The larger the piece, the more it takes to drop it. */
function evidenceNeeded({
  chapters,
  share,
  size,
  blocks,
  isBeyondMatter,
}: Facts) {
  if (chapters < 1 / 3 && size < MAX_PAGE) return 1
  if (chapters < SHORT_CHAPTER && size < 2 * MAX_PAGE) return 2
  return share < 0.1 && (isBeyondMatter || readsAsMatter(blocks)) ? 3 : 4
}

/** Step 2: gives each section its one verdict. Nothing else tells story from matter. */
export function judgeSections(sections: Section[], draft: Draft): Verdict[] {
  const verdicts = gatherFacts(sections, draft).map((facts) => {
    const rule = RULES.find(([, , applies]) => applies(facts))
    return rule ? { isStory: rule[0] === 'story', reason: rule[1] } : IN_DOUBT
  })
  const hasStory = sections.some(
    ({ blocks }, i) =>
      verdicts[i].isStory &&
      blocks.some(
        ({ text, aside }) => !aside && isProse(text) && !isListItem(text),
      ),
  )
  return hasStory ? verdicts : sections.map(() => ALL_THERE_IS)
}
