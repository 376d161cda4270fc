const { TestEnvironment } = require('jest-environment-node');

/** Runs tests in a time zone. They can't set it themselves: Jest hands them a copy of `process.env`. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.homeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.travelTo = (zone) => {
      process.env.TZ = zone;
    };
    process.env.TZ = this.homeZone;
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = this.homeZone;
  }

  async teardown() {
    process.env.TZ = this.machineZone;
    await super.teardown();
  }
};
