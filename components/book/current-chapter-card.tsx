import { View } from 'react-native'

import { Button, type ButtonProps } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Caption, Label } from '@/components/ui/text'
import { bookCopy } from '@/constants/copy/book'

type Props = {
  unit: string
  title: string
  /** The preview that the footer does not offer. */
  preview?: ButtonProps
  onChange: () => void
}

export function CurrentChapterCard({ unit, title, preview, onChange }: Props) {
  return (
    <Card>
      <View className='flex-row items-center gap-3'>
        <Icon name='bookmark' color='blue600' />
        <View className='flex-1'>
          <Caption>{bookCopy.nowReading(unit)}</Caption>
          <Label testID='current-chapter'>{title}</Label>
        </View>
      </View>
      <View className='flex-row flex-wrap gap-2'>
        <Button
          small
          tone='tinted'
          className='grow'
          label={bookCopy.setCurrent(unit)}
          onPress={onChange}
        />
        {preview && <Button small className='grow' {...preview} />}
      </View>
    </Card>
  )
}
