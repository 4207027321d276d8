import baseConfig from './playwright.config.js';

function createProject(name, width, height, locale, colorScheme) {
  return { name, use: { viewport: { width, height }, locale, colorScheme } };
}

export default {
  ...baseConfig,
  testMatch: '*.screenshots.js',
  projects: [
    createProject('tablet', 1366, 1024, 'en-US', 'light'),
    createProject('tablet-portrait', 820, 1180, 'zh-CN', 'dark'),
    createProject('phone', 390, 844, 'zh-CN', 'light'),
    createProject('small-phone', 360, 640, 'en-US', 'dark'),
    createProject('phone-landscape', 844, 390, 'en-US', 'dark'),
  ],
};
