// The platform's own map.
import Constants from 'expo-constants';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { usePalette } from '@/config/paletteContext';
import type { MapProps } from '@/types/map';

/** Android's map crashes the app when the build has no key for it. */
export function canShowMap(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}

export function PhoneMap(props: MapProps): ReactNode {
  const { centre, spanDegrees, markers = [], isStill = false, onMove, onMarkerPress } = props;
  // Settling on the first region is reported as a move too.
  const wasTouched = useRef(false);
  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={() => (wasTouched.current = true)}>
      <MapView
        initialRegion={{
          latitude: centre.lat,
          longitude: centre.lng,
          latitudeDelta: spanDegrees,
          longitudeDelta: spanDegrees,
        }}
        // Android ignores the dark style whenever this is given, even as false.
        liteMode={isStill || undefined}
        scrollEnabled={!isStill}
        zoomEnabled={!isStill}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        userInterfaceStyle={usePalette().scheme}
        onRegionChangeComplete={({ latitude, longitude }) =>
          wasTouched.current && onMove?.({ lat: latitude, lng: longitude })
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
    </View>
  );
}
