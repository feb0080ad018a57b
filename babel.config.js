module.exports = {
  presets: ["babel-preset-expo"],
  plugins: ["@lingui/babel-plugin-lingui-macro"],
  // Leaves out the parts of Paper that the app does not use.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
