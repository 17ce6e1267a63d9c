import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Caption } from '@/components/ui/text'
import { chapterLabel } from '@/constants/copy/book'
import { cardCopy } from '@/constants/copy/study'
import type { FlashCard } from '@/controllers/flash-cards'
import type { Excerpt } from '@/services/study/excerpt'

import { SentenceText } from './sentence-text'

type ExampleProps = { icon: IconName; source: string; excerpt: Excerpt }

function Example({ icon, source, excerpt }: ExampleProps) {
  return (
    <View className='gap-1 border-t border-slate-200 pt-3'>
      <View className='flex-row items-center gap-1.5'>
        <Icon name={icon} size={14} color='gray500' />
        <Caption testID='sentence-source' numberOfLines={2} className='flex-1'>
          {source}
        </Caption>
      </View>
      <SentenceText excerpt={excerpt} />
    </View>
  )
}

export function Examples({ card }: { card: FlashCard }) {
  if (card.sentences.length > 0)
    return card.sentences.map((sentence) => (
      <Example
        key={sentence.text}
        icon='book-open'
        source={chapterLabel(sentence.chapterTitle)}
        excerpt={sentence}
      />
    ))
  return (
    <>
      {card.dictionaryExample.text !== '' && (
        <Example
          icon='book'
          source={cardCopy.dictionaryExample}
          excerpt={card.dictionaryExample}
        />
      )}
      {card.hasBook && (
        <Caption className='rounded-xl bg-slate-50 p-3 text-gray-600'>
          {cardCopy.notReached}
        </Caption>
      )}
    </>
  )
}
