import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export default class MapView extends Component<PropsWithChildren> {
  animateCamera = jest.fn();
  animateToRegion = jest.fn();
  fitToCoordinates = jest.fn();
  setCamera = jest.fn();

  render() {
    return <View testID="google-map" {...this.props} />;
  }
}

export class Marker extends Component<PropsWithChildren> {
  redraw = jest.fn();

  render() {
    return <View {...this.props} />;
  }
}
