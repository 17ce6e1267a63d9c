import type { Lexicon } from './lexicon'
import type { ParsedPattern } from './parse-pattern'
import { type Path, pathsOf, type PathStep } from './paths'
import { wordsOf } from './piece-words'

type ListedPattern = ParsedPattern & { expression: number }

/** `order` is the path's place in the order of fullness. */
export type Ending = { pattern: ListedPattern; path: Path; order: number }

export type Branch = {
  /** By what the step asks, so that paths which ask the same share it. */
  steps: Map<string, PathStep & { next: Branch }>
  endings: Ending[]
}

const newBranch = (): Branch => ({ steps: new Map(), endings: [] })

function branchAfter({ steps }: Branch, step: PathStep) {
  const { piece, isForward, unless, far } = step
  const key = JSON.stringify([piece, isForward, unless, far !== undefined])
  const shared = steps.get(key) ?? { ...step, next: newBranch() }
  steps.set(key, shared)
  if (far && shared.far)
    shared.far = {
      words: [...new Set([...shared.far.words, ...far.words])],
      reach: Math.max(shared.far.reach, far.reach),
    }
  return shared.next
}

/** By rank: the patterns that the lemma leads, merged. They come the fullest first. */
export function growTrees(patterns: ListedPattern[], lexicon: Lexicon) {
  const roots: (Branch | undefined)[] = []
  let order = 0
  for (const pattern of patterns)
    for (const path of pathsOf(pattern, lexicon)) {
      const ending = { pattern, path, order: order++ }
      for (const rank of wordsOf(pattern.lead, lexicon))
        path.steps
          .reduce(branchAfter, (roots[rank] ??= newBranch()))
          .endings.push(ending)
    }
  return Array.from(roots)
}
