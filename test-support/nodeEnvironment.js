const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`: inside Jest, `process.env` is a copy that the engine never sees. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};
