/** Maps an export such as `Trash2` to its module, `lucide-react-native/icons/trash-2`. */
function getIconModule(exportName) {
  const fileName = exportName
    .replace(/Icon$/, '')
    .replace(/(?!^)([A-Z]|\d+(x\d+)?)/g, '-$1')
    .toLowerCase();
  return `lucide-react-native/icons/${fileName}`;
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod and htmlparser2 use `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Metro does no tree shaking, so lucide's index would load every icon at launch.
    ['transform-imports', { 'lucide-react-native': { transform: getIconModule } }],
  ],
};
