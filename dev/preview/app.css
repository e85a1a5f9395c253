@font-face {
  font-family: Inter-Regular;
  src: url('../../bundled/fonts/Inter-Regular.otf');
}
@font-face {
  font-family: Inter-Italic;
  src: url('../../bundled/fonts/Inter-Italic.otf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../bundled/fonts/Inter-Medium.otf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../bundled/fonts/Inter-SemiBold.otf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../bundled/fonts/Inter-Bold.otf');
}
@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../bundled/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring or scroll bar, and grows a multiline input with its text. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}
