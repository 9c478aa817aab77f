import React from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { colors } from '../../constants/theme';
import type { Coordinates, VenueMapProps } from '../types';

const STREET_SPAN = { latitudeDelta: 0.008, longitudeDelta: 0.008 };

export function VenueMap({ pin, onPinChange }: VenueMapProps) {
  const isEditable = onPinChange !== undefined;
  const pinRegion = pin ? { ...pin, ...STREET_SPAN } : undefined;

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: Coordinates } }): void {
    const { latitude, longitude } = nativeEvent.coordinate;
    onPinChange?.({ latitude, longitude });
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={pinRegion}
      // An editable map stays where the organizer moved it. A read-only map follows the pin.
      region={isEditable ? undefined : pinRegion}
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={movePin}
      // Google Maps reports a tap on a labelled place, which a venue often is, only here.
      onPoiClick={movePin}
    >
      {pin && (
        <Marker
          coordinate={pin}
          pinColor={colors.accent}
          draggable={isEditable}
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
}
