import { View } from 'react-native'

import { ProgressBar } from '@/components/ui/progress-bar'
import { Body, Caption, Figure, Title } from '@/components/ui/text'
import { importCopy } from '@/constants/copy/import'

type Props = { fileName: string; share: number }

export function ImportProgress({ fileName, share }: Props) {
  return (
    <View className='flex-1 justify-center gap-3 p-6'>
      <Title className='text-center'>{importCopy.working}</Title>
      <Body numberOfLines={2} className='text-center'>
        {fileName}
      </Body>
      <Figure className='mt-3 text-center'>{Math.floor(share * 100)}%</Figure>
      <ProgressBar
        label={importCopy.working}
        share={share}
        className='h-2 rounded-full'
      />
      <Caption className='mt-3 text-center'>{importCopy.stayOpen}</Caption>
    </View>
  )
}
