module.exports = require('@notifee/react-native/jest-mock');
