/** react-native-maps has no browser implementation, so a location there has only its "Open in Maps" link. */
export function PositionMap() {
  return null;
}
