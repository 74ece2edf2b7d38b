@import './font.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has neither scroll bars that take space nor a focus ring around text fields. */
* {
  scrollbar-width: none;
}

input {
  outline: none;
}

#launch-screen {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #003f45;
}
