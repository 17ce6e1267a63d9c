import { Fragment, memo } from 'react'
import { Text, View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Caption } from '@/components/ui/text'
import { commonCopy } from '@/constants/copy/common'
import { cardCopy } from '@/constants/copy/study'
import type { FlashCard } from '@/controllers/flash-cards'
import type { CardSense, PlainWord } from '@/services/card/card-senses'

import { DictionaryExample } from './examples'
import type { LookUp } from './sentence-text'

const look = tv({
  slots: { pos: 'min-w-11 text-sm', gloss: 'max-w-full' },
  variants: {
    leads: {
      true: {
        pos: 'font-semibold text-blue-700',
        gloss: 'text-xl font-semibold text-gray-900',
      },
      false: { pos: 'text-gray-500', gloss: 'text-base text-gray-600' },
    },
  },
})

/** Japanese may break anywhere, so each term is a text of its own and lines break between them. */
const TERM = /.+?(?:、|で）|$)/g

type LineProps = Pick<CardSense, 'pos' | 'gloss' | 'leads'> & {
  testID?: string
}

export function SenseLine({ pos, gloss, leads, testID }: LineProps) {
  const classes = look({ leads })
  return (
    <View accessible className='flex-row items-baseline gap-2'>
      <Text className={classes.pos()}>{commonCopy.partsOfSpeech(pos)}</Text>
      <View testID={testID} className='flex-1 flex-row flex-wrap'>
        {gloss.match(TERM)?.map((term, index) => (
          <Text key={index} className={classes.gloss()}>
            {term}
          </Text>
        ))}
      </View>
    </View>
  )
}

export function PlainMeaning({ lemma, gloss, isUsual }: PlainWord) {
  return (
    <Caption testID='plain-meaning' className='text-gray-600'>
      {cardCopy.plainMeaning(lemma, isUsual)}：
      <Text className='font-medium text-gray-900'>{gloss}</Text>
    </Caption>
  )
}

type Props = { card: FlashCard; senses: CardSense[]; lookUp: LookUp }

export const Senses = memo(function Senses({ senses, ...example }: Props) {
  const { familiar } = example.card
  return (
    <View className='gap-2'>
      {senses.map((sense, index) => (
        <Fragment key={sense.pos + sense.gloss}>
          <SenseLine {...sense} testID={index === 0 ? 'gloss' : 'sense'} />
          {index === 0 && familiar && <PlainMeaning {...familiar} />}
          {sense.hasExample && <DictionaryExample {...example} />}
        </Fragment>
      ))}
    </View>
  )
})
