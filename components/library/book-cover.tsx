import { Text, View } from 'react-native'

import type { Book } from '@/services/storage/records'

const CLOTHS = [
  'bg-blue-800',
  'bg-emerald-800',
  'bg-rose-800',
  'bg-amber-800',
  'bg-violet-800',
  'bg-slate-700',
]

/** Drawn here, since fetching a cover would tell a server what is being read. */
export function BookCover({ book }: { book: Book }) {
  const cloth = CLOTHS[book.fingerprint.charCodeAt(0) % CLOTHS.length]
  const [initial = ''] = book.title.replace(/^(the|an?) /i, '')
  return (
    <View
      aria-hidden
      className={`h-[68px] w-[48px] items-center justify-center rounded-l-sm rounded-r-lg ${cloth}`}>
      <View className='absolute bottom-0 left-1 top-0 w-px bg-white/30' />
      <Text
        allowFontScaling={false}
        className='font-book-bold text-[24px] text-white'>
        {initial.toUpperCase()}
      </Text>
    </View>
  )
}
