import { TextInput, View } from 'react-native'
import { twMerge } from 'tailwind-merge'

import { Caption } from './text'

type Props = {
  label: string
  value: string
  error?: string
  onChange: (text: string) => void
}

export function TextField({ label, value, error, onChange }: Props) {
  return (
    <View className='gap-1.5'>
      <Caption className='font-semibold text-gray-600'>{label}</Caption>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        enterKeyHint='done'
        className={twMerge(
          'min-h-12 rounded-xl border border-gray-400 bg-white px-3 text-base leading-tight text-gray-900',
          error && 'border-red-600',
        )}
        value={value}
        onChangeText={onChange}
      />
      {error !== undefined && (
        <Caption role='alert' className='text-red-600'>
          {error}
        </Caption>
      )}
    </View>
  )
}
