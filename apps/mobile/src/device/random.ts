export { getRandomBytesAsync as randomBytes } from 'expo-crypto';
