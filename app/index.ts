import { registerRootComponent } from "expo";

// Before the app, so that the fonts load while its code does.
import "@/lib/fonts";
import { App } from "@/App";

registerRootComponent(App);
