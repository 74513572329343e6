@font-face {
  font-family: PublicSans-Regular;
  src: url('../../src/assets/fonts/PublicSans-Regular.ttf');
}
@font-face {
  font-family: PublicSans-SemiBold;
  src: url('../../src/assets/fonts/PublicSans-SemiBold.ttf');
}
@font-face {
  font-family: PublicSans-Bold;
  src: url('../../src/assets/fonts/PublicSans-Bold.ttf');
}
@font-face {
  font-family: Bitter-Bold;
  src: url('../../src/assets/fonts/Bitter-Bold.ttf');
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
}
body {
  overflow: hidden;
  background: #1a1e16;
}
#root {
  display: flex;
}

/* Phones overlay their scroll bars. */
* {
  scrollbar-width: none;
}
