const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

// The React Native builds of these packages are ES modules or need XMLHttpRequest.
const NODE_BUILD_PATTERN = /^(firebase\/|@firebase\/|@grpc\/|@reduxjs\/toolkit|react-redux|immer)/;

function getExportConditions(request, defaultConditions) {
  // Only this build exports getReactNativePersistence. It does not import React Native.
  if (request === '@firebase/auth') return ['react-native', 'require', 'default'];
  if (NODE_BUILD_PATTERN.test(request)) return ['node', 'require', 'default'];
  return defaultConditions;
}

module.exports = function resolveModule(request, options) {
  const conditions = getExportConditions(request, options.conditions);
  return resolveReactNativeModule(request, { ...options, conditions });
};
