import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ProgressBar } from '@/components/ui/progress-bar'
import { Caption } from '@/components/ui/text'
import { studyCopy } from '@/constants/copy/study'

type Props = { done: number; total: number; note?: ReactNode }

export function StepProgress({ done, total, note }: Props) {
  return (
    <>
      <ProgressBar label={studyCopy.progressLabel} share={done / total} />
      <View className='flex-row flex-wrap justify-between gap-x-3 px-4 pt-3'>
        <Caption className='font-semibold text-gray-700'>
          {studyCopy.progress(done + 1, total)}
        </Caption>
        <Caption className='text-gray-600'>{note}</Caption>
      </View>
    </>
  )
}
