@import '../font.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#e6ecee, #0a0d0f);
  --card: light-dark(#ffffff, #1a1f23);
  --text: light-dark(#111827, #f9fafb);
  --secondary-text: light-dark(#56606b, #aeb7bf);
  --border: light-dark(#dde2e6, #2f373e);
  --primary: light-dark(#00707a, #40e0d0);
  --on-primary: light-dark(#ffffff, #04222b);
  --primary-container: light-dark(#dff6f3, #123a3a);
  --warning: light-dark(#fff3d6, #3d2f0b);
  --warning-text: light-dark(#5c3d00, #ffe1a1);
  accent-color: var(--primary);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px system-ui,
    sans-serif;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  height: 100dvh;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 76px);
  padding: 28px 10px 16px;
  border-radius: 44px;
  background: #0d1113;
  box-shadow:
    0 0 0 2px #434d54,
    0 24px 60px rgb(4 34 43 / 35%);

  &::before {
    content: '';
    position: absolute;
    top: 11px;
    left: calc(50% - 32px);
    width: 64px;
    height: 6px;
    border-radius: 3px;
    background: #2f373e;
  }
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 24px;
}

aside {
  display: grid;
  align-content: start;
  gap: 12px;
  width: 320px;
  height: min(888px, 100dvh - 32px);
  overflow-y: auto;
}

h1,
h2,
button {
  font-family: Comfortaa-Bold, sans-serif;
}

h1 {
  margin: 8px 0 4px;
  color: var(--primary);
  font-size: 28px;
  line-height: 32px;
}

h2 {
  margin: 0;
  font-size: 15px;
}

p,
dl,
dd {
  margin: 0;
  overflow-wrap: anywhere;
}

p,
dt {
  color: var(--secondary-text);
}

dl,
section {
  display: grid;
  gap: 8px;
}

dt {
  font-size: 12px;
}

a {
  color: var(--primary);
}

section {
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 26px;
}

select,
input[type='range'] {
  width: 150px;
}

select {
  padding: 4px 6px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  font: inherit;
}

input[type='checkbox'] {
  width: 18px;
  height: 18px;
  margin: 0;
}

.buttons {
  display: flex;
  gap: 6px;
}

button {
  flex: auto;
  padding: 10px 8px;
  border: 0;
  border-radius: 20px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 13px;
  cursor: pointer;

  &:first-child {
    background: var(--primary);
    color: var(--on-primary);
  }

  &:active {
    opacity: 0.7;
  }
}

.notice {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--warning);
  color: var(--warning-text);
}

@media (width < 700px) {
  .phone {
    width: 100%;
    height: 100%;
    padding: 0;
    box-shadow: none;

    &::before {
      content: none;
    }
  }

  iframe {
    border-radius: 0;
  }

  aside {
    display: none;
  }
}
