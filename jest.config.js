module.exports = {
  testEnvironment: 'node',
  // The default leaves one of two cores idle.
  maxWorkers: '100%',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  // The d3 packages ship only ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(d3-|internmap))'],
};
