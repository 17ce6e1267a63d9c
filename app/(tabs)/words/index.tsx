import { View } from 'react-native'

import { ChipGroup } from '@/components/ui/chip'
import { List } from '@/components/ui/list'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { SearchField } from '@/components/ui/search-field'
import { Caption } from '@/components/ui/text'
import { WordActions } from '@/components/word/word-actions'
import { WordRow } from '@/components/word/word-row'
import { WordSheet } from '@/components/word/word-sheet'
import { commonCopy } from '@/constants/copy/common'
import { wordsCopy } from '@/constants/copy/words'
import { useWordDetail } from '@/hooks/use-word-detail'
import { useWordList } from '@/hooks/use-word-list'

export default function WordListScreen() {
  const list = useWordList()
  const { open, detail } = useWordDetail()
  if (!list.hasWords)
    return (
      <Screen inTabs title={commonCopy.tabs.words}>
        <Notice
          icon='list'
          title={wordsCopy.empty}
          body={wordsCopy.emptyHint}
        />
      </Screen>
    )
  return (
    <Screen
      inTabs
      title={commonCopy.tabs.words}
      actions={
        <Caption className='px-2'>
          {commonCopy.words(list.matches.length)}
        </Caption>
      }>
      <View className='gap-2 border-b border-slate-200 py-3'>
        <SearchField {...list.search} />
        <ChipGroup label={wordsCopy.stateFilter} {...list.stateFilter} />
        <ChipGroup label={wordsCopy.bookFilter} {...list.bookFilter} />
      </View>
      {list.matches.length === 0 ? (
        <Notice
          icon='search'
          title={wordsCopy.noMatch}
          body={wordsCopy.noMatchHint}
        />
      ) : (
        <List
          key={list.listKey}
          data={list.matches}
          keyExtractor={({ lemma }) => lemma}
          renderItem={({ item }) => (
            <WordRow
              lemma={item.lemma}
              gloss={list.glossOf(item)}
              state={item.state}
              onOpen={() => open(item.lemma)}
            />
          )}
        />
      )}
      {detail && (
        <WordSheet {...detail.sheet}>
          <WordActions {...detail.actions} />
        </WordSheet>
      )}
    </Screen>
  )
}
