/** Node bindings create typed arrays in the host realm, so instanceof needs the host's classes. */
module.exports = function shareTypedArrays(BaseEnvironment) {
  return class extends BaseEnvironment {
    constructor(...args) {
      super(...args);
      Object.assign(this.global, {
        ArrayBuffer,
        Uint8Array,
        Int16Array,
        Uint16Array,
        Int32Array,
        BigInt64Array,
        Float32Array,
      });
    }
  };
};
