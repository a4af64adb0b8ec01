/* In a browser, React Navigation shows a form sheet as a full page. These rules
   draw it as iOS does: at the bottom, over the dimmed previous screen. */
[data-testid='sheet'] {
  position: absolute !important;
  inset: auto 0 0;
  max-height: calc(100% - var(--inset-top) - 10px);
  padding-bottom: var(--inset-bottom) !important;
  overflow-y: auto;
  border-radius: 28px 28px 0 0;

  /* The grabber. */
  &::before {
    content: '';
    position: absolute;
    top: 6px;
    left: calc(50% - 18px);
    width: 36px;
    height: 5px;
    border-radius: 3px;
    background: #7f7f7f66;
  }
}

/* The sheet's screen. */
div:has(> div > div > [data-testid='sheet']) {
  background: light-dark(#0000004d, #0009) !important;
}

/* The screen before it. */
div:has(+ div > div > div > [data-testid='sheet']) {
  display: flex !important;
}
