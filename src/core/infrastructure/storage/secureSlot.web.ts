/** Browsers have no keychain, and expo-secure-store throws there. */
export { plainSlot as secureSlot } from './plainSlot';
