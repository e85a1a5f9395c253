const { TestEnvironment } = require('jest-environment-node');
const shareTypedArrays = require('./shareTypedArrays');

module.exports = shareTypedArrays(TestEnvironment);
