/** One thing that was checked. It holds where there are no faults. */
export type Finding = { claim: string; faults: string[] };

export function present(claim: string, value: string | undefined): Finding {
  return value ? { claim: `${claim}: ${value}`, faults: [] } : { claim, faults: ["missing"] };
}

/** Prints the findings. One that does not hold makes the script exit with 1. */
export function show(findings: Finding[]): void {
  for (const { claim, faults } of findings) {
    console.log(`${faults.length === 0 ? "ok    " : "FAILED"} ${claim}`);
    for (const fault of faults) console.log(`         ${fault}`);
    if (faults.length > 0) process.exitCode = 1;
  }
}
