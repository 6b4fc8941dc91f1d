@import '../fonts.css';

:root {
  color-scheme: light dark;
  --ground: light-dark(#e6e9e4, #161816);
  --panel: light-dark(#fff, #222422);
  --fill: light-dark(#f1f2f0, #303330);
  --ink: light-dark(#000, #fff);
  --soft: light-dark(#5c5c5c, #adadad);
  --accent: #62c268;
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--ink);
  font: 13px/18px NotoSans-Regular;
}
main {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 24px;
  min-height: 100vh;
}

.phone {
  flex: none;
  padding: 12px;
  border-radius: 60px;
  background: #2b2d2b;
  box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
}
.phone[data-chosen='true'] {
  outline: 3px solid var(--accent);
}
.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 48px;
  background: #000;
}

aside {
  flex: none;
  box-sizing: border-box;
  display: grid;
  gap: 14px;
  width: 420px;
  max-height: calc(100vh - 32px);
  overflow: auto;
  padding: 20px;
  border-radius: 24px;
  background: var(--panel);
}
header {
  display: flex;
  gap: 12px;
  align-items: center;
}
h1 {
  margin: 0;
  font: 18px/24px NotoSans-Bold;
}
p {
  margin: 0;
}
p,
small,
legend span {
  color: var(--soft);
  font: 12px/16px NotoSans-Regular;
}
strong,
legend {
  font: 13px/18px NotoSans-Bold;
}
code {
  color: var(--ink);
  user-select: all;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  width: 100%;
  margin-bottom: 6px;
  padding: 0;
}
button {
  padding: 6px 11px;
  border: 0;
  border-radius: 16px;
  background: var(--fill);
  color: inherit;
  font: 12px/18px NotoSans-Medium;
  cursor: pointer;
}
button:hover {
  box-shadow: inset 0 0 0 1px var(--accent);
}
button[aria-pressed='true'] {
  background: var(--ink);
  color: var(--panel);
}
button.wide {
  padding: 8px;
  border-radius: 20px;
  font-size: 13px;
}
.logins button {
  display: grid;
  flex: 1 0 40%;
  border-radius: 12px;
  text-align: left;
}
