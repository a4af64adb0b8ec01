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
