import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Chevron } from '@/components/ui/row'
import { Tappable } from '@/components/ui/tappable'
import { Label } from '@/components/ui/text'
import { libraryCopy } from '@/constants/copy/library'

type Props = { streak: number; dueToday: number; onReview: () => void }

export function TodayStrip({ streak, dueToday, onReview }: Props) {
  const due = libraryCopy.dueToday(dueToday)
  return (
    <View className='flex-row flex-wrap items-center justify-between gap-x-4 border-b border-slate-200 bg-white px-4 py-0.5'>
      <View className='min-h-11 flex-row items-center gap-1.5'>
        <Icon
          name='zap'
          size={18}
          color={streak > 0 ? 'amber600' : 'gray500'}
        />
        <Label>{libraryCopy.streak(streak)}</Label>
      </View>
      <Tappable
        label={due}
        className='flex-row items-center gap-1.5'
        onPress={onReview}>
        <Icon
          name='repeat'
          size={18}
          color={dueToday > 0 ? 'blue600' : 'gray500'}
        />
        <Label className={dueToday > 0 ? 'text-blue-700' : undefined}>
          {due}
        </Label>
        <Chevron />
      </Tappable>
    </View>
  )
}
