@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}

/* Text as a phone lays it out: it breaks a long word, and shrinks in a row only when told to. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* A desktop browser has no notch, so the element that measures the safe area is given a phone's. */
div[style*='safe-area-inset'] {
  padding-top: 50px !important;
  padding-bottom: 30px !important;
}

#status-bar,
#home-bar {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  mix-blend-mode: difference;
}
#status-bar {
  inset: 0 28px auto 44px;
  height: 54px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: #fff;
  font: 16px NotoSans-Bold;
}
#home-bar {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

dialog {
  width: 250px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: #f2f2f2;
  color: #000;
  font: 15px/21px NotoSans-Bold;
  text-align: center;
}
dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}
dialog p {
  margin: 20px;
}
dialog button {
  width: 100%;
  height: 46px;
  border: 0;
  border-top: 1px solid #d0d0d0;
  outline: 0;
  background: none;
  color: #1557b0;
  font: 16px NotoSans-Medium;
  cursor: pointer;
}
dialog button:hover,
dialog button:focus-visible {
  background: #e4e4e4;
}
#status-bar span::before {
  content: attr(data-time);
}
