// Replaces only the native side of react-native-maps, so its components and the clustering
// library run for real. The view reports that it is ready, and every camera command completes at
// once with a region change event. Its `region` prop holds the visible region.
import { Component } from 'react';
import { View } from 'react-native';

// A class, because the library passes this component's ref to `findNodeHandle`.
class MockNativeMapView extends Component {
  state = { region: this.props.initialRegion };

  componentDidMount() {
    this.props.onMapReady();
  }

  changeRegion = (event) => {
    this.setState({ region: event.nativeEvent.region });
    this.props.onRegionChangeComplete(event);
  };

  moveCamera(changes) {
    this.changeRegion({ nativeEvent: { region: { ...this.state.region, ...changes } } });
  }

  render() {
    return (
      <View {...this.props} region={this.state.region} onRegionChangeComplete={this.changeRegion} />
    );
  }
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
