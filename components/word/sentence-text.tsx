import { memo, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, Text } from 'react-native'

import { TapWord } from '@/components/ui/tappable'
import { Prose } from '@/components/ui/text'
import { COLORS } from '@/constants/colors'
import type { CardSentence } from '@/services/card/card-sentence'
import type { SentenceWord } from '@/services/meaning/explain'
import { foldAroundWord, isWithin } from '@/services/study/excerpt'

/** A word that is being looked up, and how far down the window it was tapped. */
export type Spot = { sentence: CardSentence; word: SentenceWord; pageY: number }

export type LookUp = {
  /** The words that this reader lacks. */
  lacked: SentenceWord[]
  spot?: Spot
  /** Whether the meaning shown is that of the word's expression. */
  showsExpression: boolean
  onOpen: (spot: Spot) => void
}

// Not classes, which would be resolved again for each word.
const marks = StyleSheet.create({
  lacked: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: COLORS.amber500,
  },
  lookedUp: { backgroundColor: COLORS.amber200, color: COLORS.gray900 },
})

/** The card's own word or expression. */
export function Highlight({
  small,
  children,
}: PropsWithChildren<{ small?: boolean }>) {
  return (
    <Text
      testID={small ? 'example-highlight' : 'highlight'}
      className={`font-book-bold text-blue-900 ${small ? '' : 'bg-blue-100'}`}>
      {children}
    </Text>
  )
}

type WordProps = Pick<Spot, 'sentence' | 'word'> &
  Pick<LookUp, 'onOpen'> & { isMarked: boolean; isLookedUp: boolean }

/** A look-up or an answer draws again only the words whose mark it changes. */
const MarkedWord = memo(function MarkedWord(props: WordProps) {
  const { sentence, word, isMarked, isLookedUp, onOpen } = props
  return (
    <TapWord
      testID={isMarked ? 'lacked-word' : undefined}
      style={[isMarked && marks.lacked, isLookedUp && marks.lookedUp]}
      onPress={(pageY) => onOpen({ sentence, word, pageY })}>
      {sentence.text.slice(word.start, word.end)}
    </TapWord>
  )
})

type Props = {
  sentence: CardSentence
  lookUp: LookUp
  folded: boolean
  small?: boolean
}

/** A stretch of the sentence, with each word tappable. */
function tappableWords(
  { sentence, lookUp }: Props,
  start: number,
  end: number,
) {
  const { lacked, spot, showsExpression, onOpen } = lookUp
  const chosen = spot?.sentence === sentence ? spot.word : undefined
  const phrase =
    chosen && showsExpression && sentence.reading.explain(chosen.start)
  const pieces: ReactNode[] = []
  let done = start
  for (const word of sentence.words) {
    if (!isWithin(word, { start, end })) continue
    const isLookedUp = phrase
      ? word.expression === chosen.expression && isWithin(word, phrase)
      : word === chosen
    pieces.push(
      sentence.text.slice(done, word.start),
      <MarkedWord
        key={word.start}
        sentence={sentence}
        word={word}
        isMarked={lacked.includes(word)}
        isLookedUp={isLookedUp}
        onOpen={onOpen}
      />,
    )
    done = word.end
  }
  return [...pieces, sentence.text.slice(done, end)]
}

export const SentenceText = memo(function SentenceText(props: Props) {
  const { sentence, folded, small } = props
  const { text, start, end } = sentence
  const shown = folded
    ? foldAroundWord(sentence)
    : { start: 0, end: text.length }
  return (
    <Prose
      testID={small ? 'example' : 'sentence'}
      className={small ? 'text-base text-gray-700' : undefined}>
      {shown.start > 0 && '… '}
      {tappableWords(props, shown.start, start)}
      <Highlight small={small}>{tappableWords(props, start, end)}</Highlight>
      {tappableWords(props, end, shown.end)}
      {shown.end < text.length && '\u00a0…'}
    </Prose>
  )
})
