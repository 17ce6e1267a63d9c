import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Caption } from '@/components/ui/text'

export function TargetLine({ text }: { text: string }) {
  return (
    <View className='flex-row items-center gap-2 bg-green-50 px-4 py-2.5'>
      <Icon name='flag' size={16} color='green700' />
      <Caption className='flex-1 font-semibold text-green-800'>{text}</Caption>
    </View>
  )
}
