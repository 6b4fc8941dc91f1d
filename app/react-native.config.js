module.exports = {
  dependencies: {
    // On Android it draws nothing without a Google key, so the app has a tile view of its own there.
    'react-native-maps': { platforms: { android: null } },
  },
};
