.launcher {
  position: fixed;
  inset: 0;
  /* Over the app's sheets. The status bar has the same index and comes later in the page. */
  z-index: 10000;
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 72px 12px 48px;
  background: linear-gradient(170deg, #0b1622, #1b3a4b 55%, #101c17);
  color: #fff;
  font: 14px/19px NotoSans-Regular;
}
.launcher p {
  margin: auto 48px;
  text-align: center;
}
.launcher button {
  display: grid;
  border: 0;
  font: inherit;
  cursor: pointer;
}
.launcher .tray {
  flex: 1;
  display: flex;
  flex-direction: column;
  gap: 8px;
  overflow-y: auto;
}
.launcher .tray button {
  grid-template-columns: auto 1fr;
  column-gap: 12px;
  padding: 14px;
  border-radius: 22px;
  background: #e9eef1;
  color: #000;
  text-align: left;
  overflow-wrap: anywhere;
}
.launcher .tray img {
  grid-row: span 2;
  align-self: center;
}
.launcher strong {
  font: 15px/21px NotoSans-Bold;
}
.launcher .app {
  align-self: center;
  justify-items: center;
  gap: 4px;
  background: none;
  color: inherit;
  font-size: 12px;
}
