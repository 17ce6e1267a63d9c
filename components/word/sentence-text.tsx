import { useState } from 'react'
import { Text, View } from 'react-native'

import { Tappable } from '@/components/ui/tappable'
import { Caption, Prose } from '@/components/ui/text'
import { cardCopy } from '@/constants/copy/study'
import { type Excerpt, foldAroundWord } from '@/services/study/excerpt'

function Highlighted({ text, start, end }: Excerpt) {
  return (
    <Prose testID='sentence'>
      {text.slice(0, start)}
      <Text
        testID='highlight'
        className='bg-blue-100 font-book-bold text-blue-900'>
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </Prose>
  )
}

export function SentenceText({ excerpt }: { excerpt: Excerpt }) {
  const [open, setOpen] = useState(false)
  const folded = foldAroundWord(excerpt)
  if (folded.text === excerpt.text) return <Highlighted {...excerpt} />

  const shown = open ? excerpt : folded
  const action = open ? cardCopy.fold : cardCopy.unfold
  return (
    <Tappable
      label={`${shown.text} ${action}`}
      aria-expanded={open}
      onPress={() => setOpen(!open)}>
      <View className='gap-1'>
        <Highlighted {...shown} />
        <Caption className='font-medium text-blue-700'>{action}</Caption>
      </View>
    </Tappable>
  )
}
