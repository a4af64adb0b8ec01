@import './fonts.css';
@import './liveActivity.css';
@import './fields.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#e3eaf2, #0a111d);
  --card: light-dark(#fff, #151f30);
  --track: light-dark(#e8eef5, #233149);
  --text: light-dark(#0b1f3f, #f2f8ff);
  --secondary-text: light-dark(#465a75, #9db2cc);
  --primary: light-dark(#133e87, #8fe3f2);
  --on-primary: light-dark(#fff, #06142b);
  --destructive: light-dark(#b82828, #ff8a80);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 15px 'Barlow-Medium';
  -webkit-font-smoothing: antialiased;
}

main {
  box-sizing: border-box;
  display: flex;
  justify-content: center;
  align-items: flex-start;
  align-content: center;
  flex-wrap: wrap;
  gap: 40px;
  min-height: 100vh;
  padding: 24px;
}

.phone-frame {
  flex: none;
  overflow: clip;
  border: 11px solid #0c0d10;
  border-radius: 60px;
  background: #0c0d10;
  box-shadow:
    0 0 0 2px #565c66,
    0 24px 60px #0b1f3f40;

  &[data-size='small'] {
    border-radius: 22px;
  }
  iframe {
    display: block;
    border: 0;
    transform-origin: top left;
  }
}

.panel {
  flex: 0 1 736px;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(330px, 1fr));
  align-items: start;
  gap: 12px;

  > header {
    grid-column: 1 / -1;
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0 14px;
  }
  h1 {
    margin: 0;
    font: 28px 'Barlow-Bold';
  }
  p {
    margin: 0;
    color: var(--secondary-text);
  }
}

/* Keeps the panel beside the phone, in one column, in a narrow window. */
@media (min-width: 860px) {
  main {
    flex-wrap: nowrap;
  }
  .phone-frame {
    position: sticky;
    top: 24px;
  }
}

.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.card {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 10px #0b1f3f0f;

  h2 {
    margin: 0 0 6px;
    color: var(--secondary-text);
    font: 12px 'Barlow-SemiBold';
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  summary {
    margin-top: 10px;
    color: var(--secondary-text);
    cursor: pointer;
  }
  pre {
    margin: 8px 0 0;
    overflow: auto;
    font-size: 12px;
  }
}

.wallpaper {
  display: grid;
  place-items: center;
  min-height: 160px;
  margin: 10px -6px 0;
  padding: 8px;
  border-radius: 12px;
  background: linear-gradient(160deg, #26333f, #0b0e14);

  p {
    color: #b9c5d3;
  }
}

.audio-log {
  min-height: 180px;

  > p {
    padding-top: 72px;
    text-align: center;
  }
  > div {
    display: flex;
    align-items: center;
    gap: 10px;
    height: 30px;
  }
  span {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  time,
  small {
    color: var(--secondary-text);
    font-size: 13px;
    font-variant-numeric: tabular-nums;
  }
}
