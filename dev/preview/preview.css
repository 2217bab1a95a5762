html,
body,
#app {
  height: 100%;
  margin: 0;
}

html {
  background: light-dark(#dfe0e4, #0f1012);
  color: light-dark(#16181d, #f4f5f6);
  font:
    15px AnekLatin-Regular,
    sans-serif;
}

#app {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  background: light-dark(#ffffff, #1b1c1f);
}

/* A phone has overlay scroll bars, and draws no focus outline. Its multiline inputs grow with their text. */
body * {
  scrollbar-width: none;
}

body > div textarea {
  field-sizing: content;
}

body > div * {
  outline: none;
}

/* The system font scale, with the limits that the app sets through maxFontSizeMultiplier and allowFontScaling. */
body > div {
  text-size-adjust: var(--font-scale, 100%);
}

[data-testid='compact-view'] {
  text-size-adjust: min(var(--font-scale, 100%), 130%);
}

[data-testid='tab-bar'],
.status-bar {
  text-size-adjust: 100%;
}

.status-bar {
  position: absolute;
  top: 14px;
  left: 28px;
  font-family: AnekLatin-SemiBold;
}

#panel {
  display: none;
}

/* In a wide window the body is the phone. Its transform makes it the containing block of the app's modals. */
@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translateX(-160px);
  }

  #app,
  body > div:not(#app) > div {
    border-radius: 28px;
    contain: paint;
  }

  #panel {
    position: absolute;
    top: 0;
    left: calc(100% + 32px);
    display: grid;
    gap: 12px;
    width: 288px;
    max-height: 100%;
    overflow-y: auto;
  }
}

#panel section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 12px;
  background: light-dark(#ffffff, #1b1c1f);
}

#panel :is(h2, p, pre) {
  margin: 0;
  font: inherit;
  white-space: pre-wrap;
}

#panel h2 {
  font-family: AnekLatin-SemiBold;
  font-size: 16px;
}

#panel :is(label, .row) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

#panel :is(button, select, input) {
  min-width: 0;
  padding: 5px 10px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#eceef0, #2f3136);
  font: inherit;
  accent-color: #08776e;
}

#panel button {
  cursor: pointer;
}
