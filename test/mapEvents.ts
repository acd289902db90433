import { fireEvent, screen } from '@testing-library/react-native';

const PIN_PICKER_LABEL = 'Map for placing the pin';

function buildCoordinateEvent({ lat, lng }) {
  return { nativeEvent: { coordinate: { latitude: lat, longitude: lng } } };
}

export async function pressMap(position, mapLabel = PIN_PICKER_LABEL) {
  await fireEvent.press(screen.getByLabelText(mapLabel), buildCoordinateEvent(position));
}

export async function dragPin(position) {
  const pin = screen.getByRole('image', { name: 'Pin' });
  await fireEvent(pin, 'dragEnd', buildCoordinateEvent(position));
}

/** Ends a pan or pinch at `region`. */
export async function moveMap({ lat, lng, latDelta, lngDelta }, mapLabel = PIN_PICKER_LABEL) {
  const region = {
    latitude: lat,
    longitude: lng,
    latitudeDelta: latDelta,
    longitudeDelta: lngDelta,
  };
  await fireEvent(screen.getByLabelText(mapLabel), 'regionChangeComplete', {
    nativeEvent: { region, isGesture: true },
  });
}

export function getVisibleRegion(mapLabel = PIN_PICKER_LABEL) {
  const { region } = screen.getByLabelText(mapLabel).props;
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}
