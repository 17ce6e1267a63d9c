import { memo, useRef, useState } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { spokenAs, Tappable } from '@/components/ui/tappable'
import { Caption } from '@/components/ui/text'
import { chapterLabel } from '@/constants/copy/book'
import { cardCopy, lookUpCopy } from '@/constants/copy/study'
import type { FlashCard } from '@/controllers/flash-cards'
import type { CardSentence } from '@/services/card/card-sentence'
import { foldAroundWord, isWithin } from '@/services/study/excerpt'

import { type LookUp, SentenceText } from './sentence-text'

/** From a source line to the middle of a usual sentence. */
const TO_SENTENCE = 60

type SourceProps = {
  icon: IconName
  source: string
  sentence: CardSentence
  lookUp: LookUp
  small?: boolean
}

/** Also opens the look-up, for a screen reader, a keyboard or a wide thumb. */
const SourceLine = memo(function SourceLine(props: SourceProps) {
  const { icon, source, sentence, lookUp, small } = props
  const touchedAt = useRef(0)
  const fold = foldAroundWord(sentence)
  const words = sentence.words.filter((own) => isWithin(own, fold))
  const word = words.find((own) => lookUp.lacked.includes(own)) ?? words.at(0)
  return (
    <Tappable
      label={spokenAs([source, word && lookUpCopy.open])}
      disabled={!word}
      className='-mb-2 -mt-3 flex-row items-center gap-1.5 py-3'
      onPressIn={({ nativeEvent }) => (touchedAt.current = nativeEvent.pageY)}
      onPress={() => {
        const pageY = touchedAt.current + TO_SENTENCE
        if (word) lookUp.onOpen({ sentence, word, pageY })
      }}>
      <Icon name={icon} size={14} color='gray500' />
      <Caption
        testID={small ? undefined : 'sentence-source'}
        numberOfLines={2}
        className='flex-1'>
        {source}
      </Caption>
      {word && !small && <Icon name='search' size={16} color='gray500' />}
    </Tappable>
  )
})

function SenseLabel({ gloss }: { gloss: string }) {
  return (
    <View
      accessible
      accessibilityLabel={cardCopy.meaningHere(gloss)}
      className='max-w-full flex-row items-center gap-1.5 pt-1.5'>
      <Icon name='corner-down-right' size={14} color='blue600' />
      <Caption
        testID='sentence-sense'
        className='shrink font-semibold text-blue-800'>
        {gloss}
      </Caption>
    </View>
  )
}

type ExampleProps = SourceProps & {
  /** The sense that the card's word has here. */
  label?: string
}

function Example({ label, ...props }: ExampleProps) {
  const { sentence, lookUp, small } = props
  const [folded, setFolded] = useState(true)
  const fold = foldAroundWord(sentence)
  // Stepping from word to word may lead out of the fold.
  const { spot } = lookUp
  if (folded && spot?.sentence === sentence && !isWithin(spot.word, fold))
    setFolded(false)
  const action = folded ? cardCopy.unfold : cardCopy.fold
  return (
    <>
      <SourceLine {...props} />
      <SentenceText
        sentence={sentence}
        lookUp={lookUp}
        folded={folded}
        small={small}
      />
      <View className='flex-row flex-wrap items-start gap-x-3'>
        {label !== undefined && <SenseLabel gloss={label} />}
        {fold.end - fold.start < sentence.text.length && (
          <Tappable
            label={action}
            aria-expanded={!folded}
            className='-mb-4 ml-auto pt-1.5'
            onPress={() => setFolded(!folded)}>
            <Caption className='text-gray-600 underline'>{action}</Caption>
          </Tappable>
        )}
      </View>
    </>
  )
}

type Props = { card: FlashCard; lookUp: LookUp }

/** Small beside the book's sentences, and otherwise the card's main sentence. */
export function DictionaryExample({ card, lookUp }: Props) {
  if (card.dictionaryExample.text === '') return null
  return (
    <View className='mb-1 rounded-xl bg-slate-50 p-3'>
      <Example
        icon='book'
        source={cardCopy.dictionaryExample}
        sentence={card.dictionaryExample}
        lookUp={lookUp}
        small={card.sentences.length > 0}
      />
    </View>
  )
}

type BookExampleProps = Pick<ExampleProps, 'label' | 'lookUp'> & {
  sentence: FlashCard['sentences'][number]
}

export function BookExample(props: BookExampleProps) {
  return (
    <View className='border-t border-slate-200 pt-3'>
      <Example
        icon='book-open'
        source={chapterLabel(props.sentence.chapterTitle)}
        {...props}
      />
    </View>
  )
}
