.pdf-pages {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 10px;
  overflow: auto;
}

.pdf-pages canvas {
  flex: none;
  width: 100%;
}

.pdf-pages[data-fit='zoomed'] canvas {
  width: 200%;
}

.pdf-pages[data-fit='page'] canvas {
  height: 100%;
  object-fit: contain;
}
