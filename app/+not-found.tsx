import { TroubleScreen } from '@/components/trouble-screen'
import { troubleCopy } from '@/constants/copy/common'

export default function NotFoundScreen() {
  return <TroubleScreen {...troubleCopy.notFound} />
}
