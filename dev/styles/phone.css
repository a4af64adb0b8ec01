@import './fonts.css';
@import './liveActivity.css';
@import './sheet.css';
@import './systemUi.css';

:root {
  --inset-top: 59px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

/* An iPhone with a Home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* react-native-safe-area-context reads the insets from the padding of a hidden
   element. A desktop browser reports 0 for env(safe-area-inset-*). */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea,
select {
  outline: none;
}

/* The browser's form of the picker wheel. */
select {
  appearance: none;
  min-width: 0;
  min-height: 52px;
  margin: 8px 4px !important;
  padding: 0 20px 0 6px;
  border: 0;
  border-radius: 12px;
  color: light-dark(#0b1f3f, #f2f8ff);
  font: 19px 'Barlow-SemiBold' !important;
  text-align: center;
  cursor: pointer;
  background:
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='10' height='16' fill='none' stroke='%237d8ea6' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M1 6l4-4 4 4M1 10l4 4 4-4'/%3E%3C/svg%3E")
      no-repeat right 8px center,
    light-dark(#74748014, #7676803d);
}

option {
  background: Canvas;
  font-size: 16px;
}

/* The browser's switch, in the shape of the iPhone's. Its children are the
   track, the thumb and the input. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > div:first-child {
    height: 100% !important;
    border-radius: 16px !important;
  }

  & > div:nth-child(2) {
    top: 2px !important;
    left: 2px !important;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    transform: none !important;
    background: #fff !important;
    box-shadow: 0 2px 4px #0003 !important;
  }

  &:has(> input:checked) > div:nth-child(2) {
    left: 22px !important;
  }

  &:not(:has(> input:checked)) > div:first-child {
    background: light-dark(#78788029, #78788052) !important;
  }
}

/* Screenshots reserve the height of the iPhone keyboard with this class. */
body.has-keyboard {
  --keyboard-height: 336px;
  --inset-bottom: 0px;

  & #root {
    height: calc(100% - var(--keyboard-height));
  }

  &::after {
    content: 'Keyboard';
    display: grid;
    place-items: center;
    height: var(--keyboard-height);
    color: #8e8e93;
    font: 17px 'Barlow-Medium';
    background: light-dark(#d1d4db, #2b2b2d);
  }
}
