// Replaces only the native side of react-native-maps, so its components and the clustering
// library run for real. The view reports that it is ready, and every camera command completes at
// once with a region change event. Its `region` prop holds the visible region.
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

function MockNativeMapView({ ref, initialRegion, onMapReady, onRegionChangeComplete, ...props }) {
  const [region, setRegion] = useState(initialRegion);

  const changeRegion = (event) => {
    setRegion(event.nativeEvent.region);
    onRegionChangeComplete(event);
  };
  useImperativeHandle(ref, () => ({
    moveCamera: (changes) => changeRegion({ nativeEvent: { region: { ...region, ...changes } } }),
  }));
  useEffect(() => onMapReady(), [onMapReady]);

  return <View {...props} region={region} onRegionChangeComplete={changeRegion} />;
}

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-maps/src/specs/NativeComponentMapView', () => ({
  __esModule: true,
  default: MockNativeMapView,
  Commands: {
    animateToRegion: (view, regionJson) => view.moveCamera(JSON.parse(regionJson)),
    animateCamera: (view, cameraJson) => view.moveCamera(JSON.parse(cameraJson).center),
  },
}));
