import { Heatmap } from '@/components/stats/heatmap'
import { Card } from '@/components/ui/card'
import { Figures } from '@/components/ui/figures'
import { Busy } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { ScrollBody } from '@/components/ui/scroll-body'
import { Section } from '@/components/ui/section'
import { Caption } from '@/components/ui/text'
import { commonCopy } from '@/constants/copy/common'
import { statsCopy } from '@/constants/copy/stats'
import { useStats } from '@/hooks/use-stats'

const PERIODS = ['today', 'week', 'total'] as const
const { days, times, words } = commonCopy

export default function StatsScreen() {
  const stats = useStats()
  return (
    <Screen grouped inTabs title={commonCopy.tabs.stats}>
      {stats ? (
        <ScrollBody>
          <Figures
            items={[
              { label: statsCopy.streak, value: days(stats.streak) },
              {
                label: statsCopy.longestStreak,
                value: days(stats.longestStreak),
              },
              { label: statsCopy.words, value: words(stats.words) },
            ]}
          />
          <Section title={statsCopy.reviews}>
            <Figures
              items={PERIODS.map((period) => ({
                label: statsCopy.periods[period],
                value: times(stats.reviews[period]),
              }))}
            />
          </Section>
          <Section title={statsCopy.heatmap}>
            <Card>
              <Heatmap days={stats.days} />
              <Caption>{statsCopy.legend}</Caption>
            </Card>
          </Section>
        </ScrollBody>
      ) : (
        <Busy />
      )}
    </Screen>
  )
}
