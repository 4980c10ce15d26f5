import type { ComponentType } from 'react';

/** Takes a JPEG, and resolves to the URI of its temporary file. */
export type Shutter = () => Promise<string>;

export interface ViewfinderProps {
  onReady(shutter: Shutter): void;
  onError(): void;
}

export interface Camera {
  /** Fills its parent with the front camera's view. The camera runs only while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
