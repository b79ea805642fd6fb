.map-marker > div {
  height: 100%;
  animation: map-marker-enter 140ms ease-out;
}

.map-marker:active > div {
  opacity: 0.65;
}

@keyframes map-marker-enter {
  from {
    transform: scale(0.8);
  }
}

/* At a fractional zoom, adjacent tiles would otherwise show an antialiased seam. */
.leaflet-container canvas.leaflet-tile {
  width: 257px !important;
  height: 257px !important;
}

/* Generated content keeps the basemap's text out of the page's text, as a phone's map does. */
.map-label > div::before,
.map-credit::before {
  content: attr(data-text);
}

.map-label > div {
  position: absolute;
  white-space: nowrap;
  transform: translate(-50%, -50%);
}

.map-credit {
  position: absolute;
  inset: auto 12px 1px;
  overflow: hidden;
  font-size: 7px;
  text-align: center;
  white-space: nowrap;
  opacity: 0.7;
  pointer-events: none;
}
