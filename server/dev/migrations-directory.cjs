// Playwright loads the phone's suites as CommonJS, where `import.meta` is unavailable.
module.exports = `${__dirname}/../migrations`;
