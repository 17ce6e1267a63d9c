import { View } from 'react-native'

import { CoverageRing } from '@/components/book/coverage-ring'
import { Card } from '@/components/ui/card'
import { Caption, Headword, Label, Prose } from '@/components/ui/text'
import { Highlight } from '@/components/word/sentence-text'
import { onboardingCopy } from '@/constants/copy/level'

const { sampleSentence, sampleGloss, sampleIntervals } = onboardingCopy
const { text, start, end } = sampleSentence
const sampleWord = text.slice(start, end)

/** One for each of onboardingCopy.panels. */
export const INTRO_PICTURES = [
  <Card key='coverage' className='self-center rounded-full'>
    <CoverageRing percent={86} projectedPercent={92} target={95} />
  </Card>,
  <Card key='card' className='gap-2'>
    <Headword className='text-2xl'>{sampleWord}</Headword>
    <Label>{sampleGloss}</Label>
    <Prose>
      {text.slice(0, start)}
      <Highlight>{sampleWord}</Highlight>
      {text.slice(end)}
    </Prose>
  </Card>,
  <Card key='intervals' className='flex-row items-end gap-2'>
    {sampleIntervals.map((interval, step) => (
      <View key={interval} className='flex-1 items-center gap-1'>
        <View
          className='w-full rounded-lg bg-blue-600'
          style={{ height: 24 + step * 22, opacity: 0.4 + step * 0.15 }}
        />
        <Caption>{interval}</Caption>
      </View>
    ))}
  </Card>,
]
