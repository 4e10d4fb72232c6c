import type { PropsWithChildren, ReactNode } from "react";

export function LockGate({ children }: PropsWithChildren): ReactNode {
	return children;
}
