import { RebuildProgress } from '@/components/book/rebuild-progress'
import { Button } from '@/components/ui/button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { ScrollBody } from '@/components/ui/scroll-body'
import { Section } from '@/components/ui/section'
import { Body } from '@/components/ui/text'
import { exportCopy } from '@/constants/copy/settings'
import { useExport } from '@/hooks/use-export'
import { goBack } from '@/utils/navigation.helpers'

const FORMATS = ['csv', 'tsv'] as const

export default function ExportScreen() {
  const {
    books,
    bookId,
    setBookId,
    format,
    setFormat,
    count,
    progress,
    rebuildPercent,
    share,
  } = useExport()
  const busy = progress !== undefined
  const scopes = [{ id: undefined, title: exportCopy.allWords }, ...books]
  return (
    <Screen
      grouped
      title={exportCopy.title}
      onBack={goBack}
      footer={
        <>
          {rebuildPercent !== undefined && (
            <RebuildProgress percent={rebuildPercent} />
          )}
          <Body className='text-center'>{exportCopy.count(count)}</Body>
          {busy && <ProgressBar label={exportCopy.running} share={progress} />}
          <Button
            label={busy ? exportCopy.running : exportCopy.run}
            disabled={busy || count === 0}
            onPress={share}
          />
        </>
      }>
      <ScrollBody>
        <Section title={exportCopy.format}>
          {FORMATS.map((own) => (
            <Row
              key={own}
              {...exportCopy.formats[own]}
              chosen={own === format}
              onPress={() => setFormat(own)}
            />
          ))}
        </Section>
        <Section title={exportCopy.scope}>
          {scopes.map(({ id, title }) => (
            <Row
              key={`${id}`}
              title={title}
              chosen={id === bookId}
              onPress={() => setBookId(id)}
            />
          ))}
        </Section>
      </ScrollBody>
    </Screen>
  )
}
