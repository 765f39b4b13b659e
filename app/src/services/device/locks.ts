// A phone runs one copy of the app.
export { chainedLocks as createLocks } from "./chainedLocks";
