/**
 * Selects the Firestore build that a phone runs, which uses WebChannel. The Node build uses gRPC,
 * over which the emulator can send a corrupt frame when a client has several listeners.
 */
module.exports = function resolveModule(moduleName, options) {
  const conditions = moduleName === '@firebase/firestore' ? ['react-native'] : options.conditions;
  return options.defaultResolver(moduleName, { ...options, conditions });
};
