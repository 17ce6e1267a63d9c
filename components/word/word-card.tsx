import { View } from 'react-native'

import { Badge } from '@/components/ui/badge'
import { IconButton } from '@/components/ui/icon-button'
import { Headword, Label } from '@/components/ui/text'
import { commonCopy } from '@/constants/copy/common'
import { reviewCopy } from '@/constants/copy/review'
import { cardCopy } from '@/constants/copy/study'
import type { FlashCard } from '@/controllers/flash-cards'

import { Examples } from './examples'
import { Gloss } from './gloss'

/** The most letters that fit a 320-point screen at the large size. */
const LONG_HEADWORD = 10

export type WordCardProps = {
  card: FlashCard
  /** Shown beside the part of speech. */
  tags?: string[]
  /** The front of a review card. */
  meaningHidden?: boolean
  onSpeak: (card: FlashCard) => void
}

export function WordCard({
  card,
  tags = [],
  meaningHidden,
  onSpeak,
}: WordCardProps) {
  const { lemma, pos, gloss } = card.entry
  const size = lemma.length > LONG_HEADWORD ? 'text-2xl' : 'text-4xl'
  return (
    <View className='gap-3'>
      <View className='flex-row items-center gap-2'>
        <Headword
          testID='headword'
          role='heading'
          accessibilityLiveRegion='polite'
          className={`flex-1 ${size} leading-snug`}>
          {lemma}
        </Headword>
        <IconButton
          tinted
          icon='volume-2'
          label={cardCopy.speak(lemma)}
          onPress={() => onSpeak(card)}
        />
      </View>
      <View className='flex-row flex-wrap gap-2'>
        {[commonCopy.partsOfSpeech(pos), ...tags].map((text) => (
          <Badge key={text} text={text} />
        ))}
      </View>
      {meaningHidden ? (
        <Label className='py-1.5 font-normal text-gray-500'>
          {reviewCopy.prompt}
        </Label>
      ) : (
        <Gloss gloss={gloss} />
      )}
      <Examples card={card} />
    </View>
  )
}
