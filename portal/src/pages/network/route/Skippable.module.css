.root {
  position: relative;
}

.root > .skipButton {
  position: absolute;
  z-index: 2;
  top: 0.5rem;
  left: 1rem;
}

.skipButton:not(:focus) {
  clip-path: inset(50%);
}
