import 'expo/src/winter'

// eslint-disable-next-line import/no-unresolved -- metro.config.js resolves it.
import job from 'hermes-job'

import { answer } from './protocol'

answer(job, globalThis.jobInput, print)
