import type { ComponentType } from 'react';

export interface SandboxViewProps {
  html: string;
  /** Runs in every frame before the frame's own scripts. */
  frameScript: string;
  onMessage(data: string): void;
  onCrash(): void;
}

/** A web view with no network, no navigation and no access to files. */
export type SandboxView = ComponentType<SandboxViewProps>;
