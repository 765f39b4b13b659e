export type ServerImageProps = {
  /** A signed path, as the API gives it. */
  path: string;
  borderRadius?: number;
};
