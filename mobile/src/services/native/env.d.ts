/** Inlined at build time by react-native-dotenv, from the shell and the root .env file. */
declare module '@env' {
  export const API_BASE_URL: string | undefined;
  export const GOOGLE_MAPS_API_KEY: string | undefined;
}
