const { TestEnvironment } = require('jest-environment-node');

/**
 * Jest gives each test file a copy of `process.env`, where assigning `TZ` has no effect.
 * This environment exposes a setter for the real one.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = 'UTC';
    }
  }
};
