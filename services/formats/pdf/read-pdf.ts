import type { DraftReader } from '@/services/formats/draft'
import { Refusal } from '@/services/formats/refusal'

export const readPdf: DraftReader = async () => {
  throw new Refusal('unsupported')
}
