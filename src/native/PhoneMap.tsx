// The platform's own map.
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { usePalette } from '@/config/paletteContext';
import type { MapProps } from '@/types/map';

/** Android's map crashes the app when the build has no key for it. */
export function canShowMap(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}

export function PhoneMap(props: MapProps): ReactNode {
  const { centre, spanDegrees, markers = [], isStill = false, onMove, onMarkerPress } = props;
  return (
    <MapView
      initialRegion={{
        latitude: centre.lat,
        longitude: centre.lng,
        latitudeDelta: spanDegrees,
        longitudeDelta: spanDegrees,
      }}
      liteMode={isStill}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      userInterfaceStyle={usePalette().scheme}
      onRegionChangeComplete={({ latitude, longitude }) =>
        onMove?.({ lat: latitude, lng: longitude })
      }
      style={StyleSheet.absoluteFill}
    >
      {markers.map(({ id, label, lat, lng }) => (
        <Marker
          key={id}
          title={label}
          coordinate={{ latitude: lat, longitude: lng }}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </MapView>
  );
}
