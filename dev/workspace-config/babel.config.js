// The Unistyles plugin resolves `root` from the workspace, which is two levels below the project.
module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['react-native-unistyles/plugin', { root: '../../src' }]],
};
