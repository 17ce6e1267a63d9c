import * as v from 'valibot'

import { dictionary } from '@/services/dictionary/bundled'
import { openSentence } from '@/services/meaning/explain'

const UsesSchema = v.array(
  v.pipe(
    v.object({ text: v.string(), start: v.pipe(v.number(), v.minValue(0)) }),
    v.check(({ text, start }) => start < text.length, 'start is past the text'),
  ),
)

/** What a tap on each word would show, with each sentence judged alone. */
export function explainUses(json: string) {
  const uses = v.safeParse(UsesSchema, JSON.parse(json))
  if (!uses.success)
    throw new Error(
      `--explain wants an array of { text, start }\n${v.summarize(uses.issues)}`,
    )
  return uses.output.map(({ text, start }) => {
    const found = openSentence(text, dictionary).explain(start)
    if (!('entry' in found)) return { kind: found.kind }
    const { kind, entry, pos, sense, sure } = found
    return { kind, lemma: entry.lemma, pos, sense: sense.gloss, sure }
  })
}
