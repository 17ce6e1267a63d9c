import { memo, useRef } from 'react'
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

type ExampleProps = {
  icon: IconName
  source: string
  sentence: CardSentence
  lookUp: LookUp
  small?: boolean
}

/** The source line also opens the look-up, for a screen reader, a keyboard or a wide thumb. */
const Example = memo(function Example({
  icon,
  source,
  ...shown
}: ExampleProps) {
  const { sentence, lookUp, small } = shown
  const touchedAt = useRef(0)
  const fold = foldAroundWord(sentence)
  const words = sentence.words.filter((own) => isWithin(own, fold))
  const word = words.find((own) => lookUp.lacked.includes(own)) ?? words.at(0)
  return (
    <View>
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
      <SentenceText {...shown} />
    </View>
  )
})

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

type BookExampleProps = {
  sentence: FlashCard['sentences'][number]
  /** The sense that the word has here. */
  label?: string
  lookUp: LookUp
}

export function BookExample({ sentence, label, lookUp }: BookExampleProps) {
  return (
    <View className='gap-1.5 border-t border-slate-200 pt-3'>
      <Example
        icon='book-open'
        source={chapterLabel(sentence.chapterTitle)}
        sentence={sentence}
        lookUp={lookUp}
      />
      {label !== undefined && (
        <View
          accessible
          accessibilityLabel={cardCopy.meaningHere(label)}
          className='flex-row items-center gap-1.5'>
          <Icon name='corner-down-right' size={14} color='blue600' />
          <Caption
            testID='sentence-sense'
            className='flex-1 font-medium text-blue-800'>
            {label}
          </Caption>
        </View>
      )}
    </View>
  )
}
