/** react-native-web has no `Appearance.setColorScheme`. */
export function setSystemAppearance(): void {}
