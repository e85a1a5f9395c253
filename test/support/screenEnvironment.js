const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const shareTypedArrays = require('./shareTypedArrays');

module.exports = shareTypedArrays(ReactNativeEnvironment);
