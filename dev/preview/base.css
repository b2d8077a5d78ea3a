@font-face {
  font-family: Roboto-Regular;
  src: url('../../App/Assets/Fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto-Bold;
  font-weight: 400 700;
  src: url('../../App/Assets/Fonts/Roboto-Bold.ttf');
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

.launch-screen {
  display: grid;
  place-items: center;
  height: 100%;
  margin: 0;
  font: 18px sans-serif;
}
