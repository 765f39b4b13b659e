// Metro bundles these files and gives a handle that expo-asset and expo-audio take.

declare module "*.tflite" {
  const asset: number;
  export default asset;
}

declare module "*.data" {
  const asset: number;
  export default asset;
}

declare module "*.wav" {
  const asset: number;
  export default asset;
}
