/* Removes what a browser adds and a phone does not have. */
html {
  color-scheme: light dark;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

* {
  scrollbar-width: none;
}

body {
  user-select: none;
}

/* The app's inputs draw their own focus edge. */
input:focus,
textarea:focus {
  outline: none;
}

img {
  -webkit-user-drag: none;
}

/* The stand-ins' own dialogs. */
.notice::backdrop,
.notice-backdrop {
  position: fixed;
  inset: 0;
  display: flex;
  background: rgb(15 23 42 / 55%);
}

.notice {
  box-sizing: border-box;
  width: min(400px, 100vw - 32px);
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 24px;
  background: Canvas;
  color: CanvasText;
  font:
    15px/1.5 system-ui,
    sans-serif;
  text-align: end;
}

.notice:focus {
  outline: none;
}

.notice h1,
.notice p {
  margin: 0 0 12px;
  text-align: start;
}

.notice h1 {
  font-size: 20px;
}

.notice input,
.notice button {
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 16px;
  border-radius: 10px;
  font: inherit;
}

.notice input {
  width: 100%;
  margin-bottom: 16px;
  border: 2px solid #0f766e;
}

.notice button {
  min-width: 96px;
  margin-inline-start: 8px;
  border: 0;
  background: #0b5c56;
  color: #fff;
  font-weight: 700;
  cursor: pointer;
}

.notice button.secondary {
  background: none;
  color: inherit;
}

/* A phone detaches covered screens. Here they keep their layout, which FlashList needs, but take no focus. */
[data-testid='covered-screen'] {
  visibility: hidden;
}
