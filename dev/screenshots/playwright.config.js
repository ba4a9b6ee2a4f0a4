// `npm run screenshots [-- --project phone-dark]` captures every screen into screenshots/.
import base, { SIZES } from '../../playwright.config.js';

const small = { ...SIZES.phone, viewport: { width: 320, height: 640 } };

const doubledText = {
  ...base.use.launchOptions,
  args: [...base.use.launchOptions.args, '--blink-settings=defaultFontSize=32'],
};

export default {
  ...base,
  testDir: '.',
  testMatch: 'capture.js',
  outputDir: '../../test-results',
  projects: [
    ...Object.entries({ small, ...SIZES }).flatMap(([name, size]) => [
      { name, use: size },
      { name: `${name}-dark`, use: { ...size, colorScheme: 'dark' } },
    ]),
    { name: 'phone-large-text', use: { ...SIZES.phone, launchOptions: doubledText } },
    { name: 'laptop-large-text', use: { ...SIZES.laptop, launchOptions: doubledText } },
  ],
};
