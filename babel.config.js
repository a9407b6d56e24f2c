module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from', // zod
    '@babel/plugin-transform-class-static-block', // FormatJS
    'react-native-worklets/plugin', // must stay last
  ],
};
