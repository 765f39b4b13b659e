export { buildServer as setup } from "../../dev/build/server";
