@font-face {
  font-family: Lexend-Regular;
  src: url('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf');
}

@font-face {
  font-family: Lexend-Medium;
  src: url('@expo-google-fonts/lexend/500Medium/Lexend_500Medium.ttf');
}

@font-face {
  font-family: Lexend-SemiBold;
  src: url('@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf');
}

@font-face {
  font-family: Lexend-Bold;
  src: url('@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #eff6ff;
}

/* A phone has no browser gestures. Chromium would take a slide across the board for a swipe to the previous page. */
html {
  touch-action: none;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring in a text field and gives it no minimum width. */
input,
textarea {
  min-width: 0;
  outline: none;
}

/* A covered screen keeps its layout on a phone. Without one, a virtualized list would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
