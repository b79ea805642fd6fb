import L from 'leaflet';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { getNearestCopy } from './leafletCamera';

// Leaflet adds a marker's y coordinate to its z-index.
const Z_INDEX_STEP = 10_000;
const ACTIVATION_KEYS = ['Enter', ' '];

function createLayer({ lat, lng, size, zIndex, onPress }, contentElement) {
  return L.marker([lat, lng], {
    icon: L.divIcon({ html: contentElement, className: 'map-marker', iconSize: [size, size] }),
    zIndexOffset: zIndex * Z_INDEX_STEP,
    interactive: Boolean(onPress),
    keyboard: Boolean(onPress),
    autoPanOnFocus: false,
  });
}

export default function BrowserMarker({ map, marker, centerLng }) {
  const [contentElement] = useState(() => document.createElement('div'));
  const [layer] = useState(() => createLayer(marker, contentElement));
  const { lat, lng } = getNearestCopy(marker, centerLng);
  const { label } = marker;

  const handleActivation = useEffectEvent(({ type, originalEvent }) => {
    if (type === 'click' || ACTIVATION_KEYS.includes(originalEvent.key)) {
      marker.onPress();
    }
  });

  useLayoutEffect(() => {
    layer.addTo(map).on('click keypress', (event) => handleActivation(event));
    return () => {
      layer.off('click keypress').remove();
    };
  }, [layer, map]);

  useLayoutEffect(() => {
    layer.setLatLng([lat, lng]);
    if (label) {
      const role = layer.options.interactive ? 'button' : 'img';
      Object.assign(layer.getElement(), { role, ariaLabel: label });
    }
  }, [label, lat, layer, lng, map]);

  return createPortal(marker.content, contentElement);
}
