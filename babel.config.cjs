module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs modules as CommonJS, where import() needs rewriting.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
