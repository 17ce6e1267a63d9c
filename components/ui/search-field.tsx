import { TextInput, View } from 'react-native'

import { COLORS } from '@/constants/colors'
import { commonCopy } from '@/constants/copy/common'
import { searchCopy } from '@/constants/copy/study'

import { Icon } from './icon'
import { IconButton } from './icon-button'

type Props = {
  value: string
  onChange: (text: string) => void
  autoFocus?: boolean
}

export function SearchField({ value, onChange, autoFocus }: Props) {
  return (
    <View className='mx-4 flex-row items-center gap-2 rounded-xl bg-gray-100 pl-3'>
      <Icon name='search' size={18} />
      <TextInput
        role='searchbox'
        aria-label={searchCopy.field}
        placeholder={searchCopy.field}
        placeholderTextColor={COLORS.gray600}
        autoCapitalize='none'
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint='search'
        className='min-h-11 min-w-0 flex-1 px-1 text-base leading-tight text-gray-900'
        value={value}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          icon='x'
          label={commonCopy.clearSearch}
          onPress={() => onChange('')}
        />
      )}
    </View>
  )
}
