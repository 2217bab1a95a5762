declare module '@env' {
  export const BACKEND_URL: string | undefined;
  export const GOOGLE_ANDROID_CLIENT_ID: string | undefined;
  export const GOOGLE_IOS_CLIENT_ID: string | undefined;
}
