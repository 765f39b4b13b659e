// What can be known of the phone app without a phone or a native toolchain.
import { checkBundles } from "./bundles";
import { show } from "../finding";
import { checkProjects } from "./projects";
import { auditFrameProcessor } from "./worklets";

const { names, faults } = auditFrameProcessor();
show([
  {
    claim: `all ${names.length} functions that the frame processor reaches are worklet code`,
    faults,
  },
]);
show(await checkProjects());
show(await checkBundles(names));
