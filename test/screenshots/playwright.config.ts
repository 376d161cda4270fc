import base from '../../playwright.config';

export default {
  ...base,
  testDir: '.',
  use: { ...base.use, deviceScaleFactor: 2 },
  webServer: { ...base.webServer, cwd: '../..' },
};
