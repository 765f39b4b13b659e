import type { ReactNode } from "react";

export type BoxProps = { className?: string; children?: ReactNode };
