/** A unit of league data that files replace, or `admin remove` deletes, as a whole. */
export type Item =
  `game:${number}` | `update:${string}` | `${'injuries' | 'roster' | 'depthChart'}:${number}`;
