@font-face {
  font-family: Lato-Regular;
  src: url('@expo-google-fonts/lato/400Regular/Lato_400Regular.ttf');
}
@font-face {
  font-family: Lato-Bold;
  src: url('@expo-google-fonts/lato/700Bold/Lato_700Bold.ttf');
}
@font-face {
  font-family: Lato-Black;
  src: url('@expo-google-fonts/lato/900Black/Lato_900Black.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: clip;
}

#root {
  display: flex;
}

#notifications {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
}

#notifications button {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #20262e;
  box-shadow: 0 6px 20px rgb(0 0 0 / 30%);
  color: white;
  font: 15px system-ui;
  text-align: left;
  white-space: pre-line;
}

#root:has(iframe) {
  background: #c9d3df;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  margin: auto;
  border: 10px solid #161b22;
  border-radius: 32px;
}
