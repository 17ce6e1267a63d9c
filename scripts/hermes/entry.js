import 'expo/src/winter'

import { runUntil } from './event-loop'
import { answer } from './protocol'

// metro.config.js resolves this name.
const job = require('hermes-job').default

let isAnswered = false
answer(job, globalThis.jobInput, (line) => {
  print(line)
  isAnswered = true
})
runUntil(() => isAnswered)
