/* eslint-disable no-var */
// Only what Hermes 0.12 lacks and the app's Hermes has. Babel never sees this file.

globalThis.nativeLoggingHook = (message) => print(message)
Symbol.asyncIterator = Symbol.for('Symbol.asyncIterator')

Promise.allSettled = (promises) =>
  Promise.all(
    Array.from(promises, (promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  )

for (var type of [Array, String, Object.getPrototypeOf(Uint8Array)])
  Object.defineProperty(type.prototype, 'at', {
    configurable: true,
    writable: true,
    value(index) {
      return this[index < 0 ? this.length + index : index]
    },
  })

globalThis.TextEncoder = function () {}
TextEncoder.prototype.encode = (text = '') =>
  Uint8Array.from(unescape(encodeURIComponent(text)), (byte) =>
    byte.charCodeAt(0),
  )

globalThis.atob = (text) => {
  var digits =
    'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/'
  var bytes = []
  for (var i = 0, bits = 0; i < text.length && text[i] !== '='; i++) {
    bits = (bits << 6) | digits.indexOf(text[i])
    if (i % 4 > 0)
      bytes.push(String.fromCharCode((bits >> (6 - 2 * (i % 4))) & 0xff))
  }
  return bytes.join('')
}
