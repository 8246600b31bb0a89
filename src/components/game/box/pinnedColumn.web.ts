export const USES_NATIVE_DRIVER = false;

/** A transform that follows scroll events would lag a frame behind in a browser. */
export function getPinnedStyle(): object {
  return { position: 'sticky', left: 0 };
}
