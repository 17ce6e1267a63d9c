import { memo, useState } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/ui/badge'
import { ChipGroup } from '@/components/ui/chip'
import { IconButton } from '@/components/ui/icon-button'
import { Caption, Headword, Label } from '@/components/ui/text'
import { expressionsCopy } from '@/constants/copy/expressions'
import { reviewCopy } from '@/constants/copy/review'
import { cardCopy } from '@/constants/copy/study'
import type { FlashCard } from '@/controllers/flash-cards'
import { labelOf } from '@/services/card/card-senses'
import {
  headwordOf,
  isExpression,
  isUnfamiliarSense,
} from '@/services/dictionary/entry'

import { BookExample, DictionaryExample } from './examples'
import { Senses } from './senses'
import type { LookUp } from './sentence-text'

/** The most letters that fit a 320-point screen at the large size. */
const LONG_HEADWORD = 10

export type WordCardProps = {
  card: FlashCard
  tags?: string[]
  /** What the book calls the chapter being prepared. */
  unit?: string
  /** The front of a review card. */
  meaningHidden?: boolean
  lookUp: LookUp
  onSpeak: (card: FlashCard) => void
}

const Heading = memo(function Heading(
  props: Pick<WordCardProps, 'card' | 'tags' | 'onSpeak'>,
) {
  const { card, tags = [], onSpeak } = props
  const { lemma } = card.entry
  const headword = headwordOf(lemma)
  const size = headword.length > LONG_HEADWORD ? 'text-2xl' : 'text-4xl'
  const kind = isUnfamiliarSense(lemma)
    ? expressionsCopy.sense
    : cardCopy.phrase
  return (
    <View className='gap-1'>
      <View className='flex-row flex-wrap items-center gap-x-2'>
        <Headword
          testID='headword'
          role='heading'
          accessibilityLiveRegion='polite'
          maxFontSizeMultiplier={1.2}
          className={`max-w-full flex-1 ${size} leading-snug`}>
          {headword}
        </Headword>
        <IconButton
          tinted
          icon='volume-2'
          label={cardCopy.speak(headword)}
          onPress={() => onSpeak(card)}
        />
      </View>
      <View className='flex-row flex-wrap gap-2'>
        {isExpression(lemma) && <Badge text={kind} tone='blue' />}
        {tags.map((text) => (
          <Badge key={text} text={text} />
        ))}
      </View>
    </View>
  )
})

export function WordCard(props: WordCardProps) {
  const { card, tags, unit, meaningHidden, lookUp, onSpeak } = props
  const [showsChapter, setShowsChapter] = useState(false)
  const { senses, sentences } = (showsChapter && card.inChapter) || card
  return (
    <View className='gap-3'>
      <Heading card={card} tags={tags} onSpeak={onSpeak} />
      {meaningHidden && (
        <View className='gap-2'>
          <Label className='py-0.5 font-normal text-gray-500'>
            {reviewCopy.prompt}
          </Label>
          {sentences.length === 0 && (
            <DictionaryExample card={card} lookUp={lookUp} />
          )}
        </View>
      )}
      {/* Built with the card, so that a reveal only uncovers it. */}
      <View className={meaningHidden ? 'hidden' : 'flex'}>
        <Senses card={card} senses={senses} lookUp={lookUp} />
      </View>
      {card.inChapter && unit !== undefined && (
        <View className='-mx-4'>
          <ChipGroup
            label={cardCopy.sentences}
            options={[
              { value: false, text: cardCopy.earliest },
              { value: true, text: cardCopy.inChapter(unit) },
            ]}
            value={showsChapter}
            onChange={setShowsChapter}
          />
        </View>
      )}
      {sentences.map((sentence) => (
        <BookExample
          key={sentence.text}
          sentence={sentence}
          label={
            meaningHidden ? undefined : labelOf(card.entry, sentence.meaning)
          }
          lookUp={lookUp}
        />
      ))}
      {sentences.length === 0 && card.bookId !== undefined && (
        <Caption className='border-t border-slate-200 pt-3'>
          {cardCopy.notReached}
        </Caption>
      )}
    </View>
  )
}
