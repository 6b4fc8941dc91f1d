@font-face {
  font-family: NotoSans-Regular;
  src: url('/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: NotoSans-Medium;
  src: url('/fonts/NotoSans-Medium.ttf');
}
@font-face {
  font-family: NotoSans-Bold;
  src: url('/fonts/NotoSans-Bold.ttf');
}
