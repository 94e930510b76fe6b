html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field; the app's own border shows the focus. */
input,
textarea {
  outline: none;
}
