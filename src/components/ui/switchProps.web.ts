/** react-native-web renders a focusable input, which `inert` takes out of the tab order. */
export function getSwitchProps(thumbColor: string): object {
  return { thumbColor, activeThumbColor: thumbColor, inert: true };
}
