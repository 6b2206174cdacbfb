// Metro replaces each `process.env.EXPO_PUBLIC_*` expression with its value. metro.config.cjs validates the values.
declare const process: {
  env: {
    EXPO_PUBLIC_SERVER_URL: string;
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID?: string;
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?: string;
  };
};

export const BUILD_SETTINGS = {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};
