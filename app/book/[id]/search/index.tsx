import { View } from 'react-native'

import { BookWordSheet } from '@/components/preview/book-word-sheet'
import { SortingRow } from '@/components/preview/sorting-row'
import { Button } from '@/components/ui/button'
import { List } from '@/components/ui/list'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { SearchField } from '@/components/ui/search-field'
import { bookCopy } from '@/constants/copy/book'
import { useBookSearch } from '@/hooks/use-book-search'
import { goBack } from '@/utils/navigation.helpers'

export default function BookSearchScreen() {
  const { words, rowOf, sheet, start, ...search } = useBookSearch()
  return (
    <Screen
      title={bookCopy.search}
      onBack={goBack}
      footer={!start.disabled && <Button {...start} />}>
      <View className='border-b border-slate-200 py-3'>
        <SearchField
          autoFocus
          value={search.typed}
          onChange={search.setTyped}
        />
      </View>
      {words.length === 0 ? (
        search.notice && <Notice icon='search' {...search.notice} />
      ) : (
        <List
          key={search.query}
          data={words}
          keyExtractor={({ lemma }) => lemma}
          renderItem={({ item }) => <SortingRow {...rowOf(item)} />}
        />
      )}
      {sheet && <BookWordSheet {...sheet} />}
    </Screen>
  )
}
