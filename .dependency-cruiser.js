/** The directories of src/ that each one may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['ui', 'services', 'storage', 'documents', 'formatting', 'ports', 'domain'],
  ui: ['services', 'formatting', 'ports', 'domain'],
  services: ['storage', 'documents', 'formatting', 'ports', 'domain'],
  storage: ['formatting', 'ports', 'domain'],
  documents: ['formatting', 'ports', 'domain'],
  formatting: ['domain'],
  ports: ['domain'],
  domain: [],
  bluetooth: ['ports', 'domain'],
  adapters: ['ports', 'domain'],
};

const rules = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    name: `layer-${layer}`,
    from: { path: `^src/${layer}/` },
    to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
  })),
  {
    name: 'no-platform-modules',
    from: { path: '^src/', pathNot: '^src/(app|ui|adapters)/' },
    to: { path: '^node_modules/(@?react|@?expo|@op-engineering|@shopify)', dependencyTypesNot: ['type-only'] },
  },
  { name: 'no-tooling-in-release', from: { path: '^(src/|index\\.ts)' }, to: { path: '^(dev|test|bench|scripts)/' } },
  { name: 'no-tests-in-dev', from: { path: '^dev/' }, to: { path: '^(test|bench)/' } },
  { name: 'no-circular', from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(public|dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
