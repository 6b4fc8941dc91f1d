.gallery {
  width: 288px;
}
.gallery div {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(80px, 1fr));
  gap: 4px;
  margin: 0 12px 12px;
}
.gallery div button {
  height: auto;
  padding: 0;
  border: 0;
  border-radius: 8px;
  overflow: hidden;
}
.gallery div button:hover,
.gallery div button:focus-visible {
  outline: 2px solid #1557b0;
}
.gallery img,
.gallery video {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}
.gallery video {
  aspect-ratio: 16 / 9;
}
