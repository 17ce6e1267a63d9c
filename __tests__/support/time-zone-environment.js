const { TestEnvironment } = require('jest-environment-node')

/** A test's `process.env` is a copy, so only the environment can move the clock's zone. */
module.exports = class extends TestEnvironment {
  zoneBefore = process.env.TZ

  async setup() {
    await super.setup()
    this.global.setTimeZone = (zone) => (process.env.TZ = zone)
  }

  async teardown() {
    if (this.zoneBefore === undefined) delete process.env.TZ
    else process.env.TZ = this.zoneBefore
    await super.teardown()
  }
}
