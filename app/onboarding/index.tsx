import { useRef, useState } from 'react'

import { IntroPager, type Pager } from '@/components/level/intro-pager'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { commonCopy } from '@/constants/copy/common'
import { onboardingCopy } from '@/constants/copy/level'
import { ROUTES } from '@/constants/routes'
import { goTo } from '@/utils/navigation.helpers'

export default function OnboardingScreen() {
  const pager = useRef<Pager>(null)
  const [page, setPage] = useState(0)
  const isLast = page === onboardingCopy.panels.length - 1
  return (
    <Screen
      title={commonCopy.appName}
      footer={
        <Button
          label={isLast ? onboardingCopy.start : onboardingCopy.next}
          onPress={() =>
            isLast ? goTo(ROUTES.levelCheck) : pager.current?.turnTo(page + 1)
          }
        />
      }>
      <IntroPager ref={pager} page={page} onPage={setPage} />
    </Screen>
  )
}
