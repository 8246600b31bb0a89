export const billing = undefined;
