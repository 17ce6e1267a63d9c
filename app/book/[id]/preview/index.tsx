import { BookWordSheet } from '@/components/preview/book-word-sheet'
import { PreviewSummary } from '@/components/preview/preview-summary'
import { SortingRow } from '@/components/preview/sorting-row'
import { TargetLine } from '@/components/preview/target-line'
import { LimitBanner } from '@/components/study/limit-banner'
import { Button } from '@/components/ui/button'
import { List, ListNote } from '@/components/ui/list'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { previewCopy } from '@/constants/copy/study'
import { usePreview } from '@/hooks/use-preview'
import { goBack } from '@/utils/navigation.helpers'

export default function PreviewScreen() {
  const {
    title,
    words,
    coverage,
    targetLine,
    lastNeeded,
    rowOf,
    sheet,
    start,
    atLimit,
  } = usePreview()
  return (
    <Screen
      title={title}
      onBack={goBack}
      footer={
        words.length > 0 && (
          <>
            {atLimit && <LimitBanner />}
            <Button {...start} />
          </>
        )
      }>
      <PreviewSummary coverage={coverage} />
      {words.length === 0 ? (
        <Notice
          icon='check'
          title={previewCopy.empty}
          body={previewCopy.emptyHint}
        />
      ) : (
        <List
          data={words}
          keyExtractor={({ lemma }) => lemma}
          ListHeaderComponent={
            <ListNote text={previewCopy.hint(words.length)} />
          }
          renderItem={({ item }) => (
            <>
              <SortingRow {...rowOf(item)} />
              {item.lemma === lastNeeded && <TargetLine text={targetLine} />}
            </>
          )}
        />
      )}
      {sheet && <BookWordSheet {...sheet} />}
    </Screen>
  )
}
