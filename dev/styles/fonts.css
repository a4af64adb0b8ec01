/* The families have the PostScript names that iOS uses. The weight range
   prevents synthetic bold. */
@font-face {
  font-family: 'Barlow-Medium';
  src: url('../../src/assets/fonts/Barlow-Medium.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../../src/assets/fonts/Barlow-SemiBold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Barlow-Bold';
  src: url('../../src/assets/fonts/Barlow-Bold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'BarlowSemiCondensed-Bold';
  src: url('../../src/assets/fonts/BarlowSemiCondensed-Bold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
