import { View } from 'react-native'

import { Label } from '@/components/ui/text'

/** Japanese may break anywhere, so each sense is a text of its own and lines break between them. */
export function Gloss({ gloss }: { gloss: string }) {
  return (
    <View accessible testID='gloss' className='flex-row flex-wrap py-1'>
      {gloss.match(/[^；]+；?/g)?.map((sense) => (
        <Label key={sense} className='max-w-full text-xl font-semibold'>
          {sense}
        </Label>
      ))}
    </View>
  )
}
