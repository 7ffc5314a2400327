// Lets a Node script require the app's ES modules, whose imports have no file extensions.
require('@babel/register')({
  cwd: require('node:path').dirname(__dirname),
  babelrc: false,
  configFile: false,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
});
