module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest cannot run import().
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
