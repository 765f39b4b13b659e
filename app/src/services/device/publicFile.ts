/** Where a browser finds a file of `app/public`. Metro's development server leaves out the base. */
export function publicFileUrl(path: string): string {
  return `${__DEV__ ? "" : process.env.EXPO_BASE_URL}/${path}`;
}
