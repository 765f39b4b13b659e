/** The server that served the page. Only under Metro's development server is it another. */
export const SERVER_ORIGIN: string =
  (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
