import { findChromium, installChromium } from './support/chromium'

if (!findChromium()) installChromium()
