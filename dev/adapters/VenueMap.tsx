import React, { type MouseEvent, useState } from 'react';
import type { VenueMapProps } from '../../src/adapters/types';
import { Icon } from '../../src/components/Icon';
import { colors } from '../../src/constants/theme';

const DEGREES_PER_PIXEL = 0.00003;
const DEFAULT_CENTER = { latitude: 51.5072, longitude: -0.1276 };

/** A drawn street plan on which a click sets the pin. */
export function VenueMap({ pin, onPinChange }: VenueMapProps) {
  const [center] = useState(pin ?? DEFAULT_CENTER);

  function handleClick({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onPinChange?.({
      latitude: center.latitude - (clientY - top - height / 2) * DEGREES_PER_PIXEL,
      longitude: center.longitude + (clientX - left - width / 2) * DEGREES_PER_PIXEL,
    });
  }

  return (
    <div data-testid="venue-map" onClick={handleClick} style={{ position: 'absolute', inset: 0 }}>
      <svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
        <rect width="360" height="240" fill="#EEEBE4" />
        <path d="M0 190c90-40 190 30 360-30v80H0z" fill="#BFDDF2" />
        <path d="M250 20h80v70h-80zM40 90h60v50H40z" fill="#D3E8C8" />
        <path
          d="M0 70l360 34M0 160l360-24M120 0l-14 178M226 0l12 180"
          stroke="#FFF"
          strokeWidth="9"
        />
        <path d="M0 24h360M170 0v180M50 0l-24 176M310 100v72" stroke="#FFF" strokeWidth="4" />
      </svg>
      {pin && (
        <div
          style={{
            position: 'absolute',
            left: `calc(50% + ${(pin.longitude - center.longitude) / DEGREES_PER_PIXEL}px)`,
            top: `calc(50% + ${(center.latitude - pin.latitude) / DEGREES_PER_PIXEL}px)`,
            transform: 'translate(-50%, -100%)',
          }}
        >
          <Icon name="map-pin" size={34} color={colors.accentText} />
        </div>
      )}
    </div>
  );
}
