import { View } from 'react-native'

import { Busy } from '@/components/ui/notice'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Caption, Label } from '@/components/ui/text'
import { storageCopy } from '@/constants/copy/storage'

export function RebuildProgress({ percent }: { percent: number }) {
  return (
    <View className='gap-1.5'>
      <View className='flex-row flex-wrap items-baseline justify-between gap-x-2'>
        <Label>{storageCopy.rebuilding}</Label>
        <Caption>{percent}%</Caption>
      </View>
      <ProgressBar
        label={storageCopy.rebuilding}
        share={percent / 100}
        className='h-1.5 rounded-full'
      />
    </View>
  )
}

/** Fills a screen that waits for a book, with the progress if its words are being counted again. */
export function WaitingForBook({ percent }: { percent: number | undefined }) {
  if (percent === undefined) return <Busy />
  return (
    <View className='flex-1 justify-center gap-3 p-6'>
      <RebuildProgress percent={percent} />
      <Caption>{storageCopy.rebuildingHint}</Caption>
    </View>
  )
}
