import { Text, View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Badge } from '@/components/ui/badge'
import { spokenAs, Tappable } from '@/components/ui/tappable'
import { previewCopy } from '@/constants/copy/study'
import { LIST_KINDS, type ListKind } from '@/services/study/lists'

const look = tv({
  slots: {
    tab: 'shrink grow flex-row flex-wrap content-center items-center justify-center gap-x-2 border-b-2 px-2 py-1.5',
    text: 'shrink text-sm font-semibold',
  },
  variants: {
    selected: {
      true: { tab: 'border-blue-600', text: 'text-blue-700' },
      false: { tab: 'border-transparent', text: 'text-gray-600' },
    },
  },
})

type Props = {
  value: ListKind
  counts: Record<ListKind, number>
  onChange: (kind: ListKind) => void
}

/** Stays above the list, so that neither list is walked past. */
export function ListTabs({ value, counts, onChange }: Props) {
  return (
    <View role='tablist' className='flex-row border-b border-slate-200'>
      {LIST_KINDS.map((kind) => {
        const { title, count } = previewCopy.lists[kind]
        const selected = kind === value
        const classes = look({ selected })
        return (
          <Tappable
            key={kind}
            role='tab'
            aria-selected={selected}
            label={spokenAs([title, count(counts[kind])])}
            className={classes.tab()}
            onPress={() => onChange(kind)}>
            <Text className={classes.text()}>{title}</Text>
            <Badge
              tone={selected ? 'blue' : 'gray'}
              text={count(counts[kind])}
            />
          </Tappable>
        )
      })}
    </View>
  )
}
