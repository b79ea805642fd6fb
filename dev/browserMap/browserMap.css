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
