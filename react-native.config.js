module.exports = {
  dependencies: {
    // iOS opens Bluetooth Classic only to MFi accessories whose maker has approved the app.
    'react-native-bluetooth-classic': {platforms: {ios: null}},
  },
};
