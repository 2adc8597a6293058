/** The Hermes compiler rejects `import(variable)`, which zip.js contains in a codec loader that the app never calls. */
function replaceComputedImports({ template }) {
  const buildRejection = template.expression(`Promise.reject(new Error('import() requires a string literal'))`);
  return {
    visitor: {
      CallExpression(path) {
        const isComputedImport = path.node.callee.type === 'Import' && path.node.arguments[0].type !== 'StringLiteral';
        if (isComputedImport) path.replaceWith(buildRejection());
      },
    },
  };
}

module.exports = { presets: ['babel-preset-expo'], plugins: [replaceComputedImports] };
