.system-ui {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: light-dark(#000, #fff);
  font-family: -apple-system, BlinkMacSystemFont, 'Barlow-Medium';
  pointer-events: none;

  &[data-locked='true'] {
    color: #fff;
  }
  &[data-locked='true'] .status-time {
    visibility: hidden;
  }
  button {
    border: 0;
    background: none;
    font: inherit;
    cursor: pointer;
  }
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  height: var(--inset-top);
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  padding: 0 8px;
  font: 17px 'Barlow-SemiBold';
}

.dynamic-island {
  width: 125px;
  height: 37px;
  border-radius: 19px;
  background: #000;
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 5px;
}

.battery {
  width: 20px;
  height: 8px;
  margin-left: 2px;
  padding: 1px;
  border: 1px solid color-mix(in srgb, currentColor 45%, transparent);
  border-radius: 4px;
  background: currentColor content-box;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 69px);
  width: 138px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

@media (max-height: 700px) {
  .status-bar {
    display: flex;
    justify-content: space-between;
    font-size: 13px;
  }
  .status-icons {
    zoom: 0.8;
  }
  .dynamic-island,
  .home-indicator {
    display: none;
  }
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: calc(var(--inset-top) + 28px) 14px calc(var(--inset-bottom) + 14px);
  background: linear-gradient(160deg, #26333f, #0b0e14);
  font-family: 'Barlow-SemiBold';
  pointer-events: auto;

  > button {
    margin-top: 24px;
    padding: 12px 28px;
    border-radius: 22px;
    background: #ffffff26;
    color: inherit;
  }
}

.lock-date {
  font-size: 21px;
  opacity: 0.85;
}

.lock-time {
  flex: 1;
  font-size: 104px;
  line-height: 1.1;
  opacity: 0.85;
}

.alert-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: light-dark(#0003, #0008);
  pointer-events: auto;
}

.alert {
  width: 270px;
  overflow: hidden;
  border-radius: 14px;
  background: light-dark(#f2f2f2f0, #2a2a2cf0);
  backdrop-filter: blur(24px);
  text-align: center;
  overflow-wrap: anywhere;

  h2 {
    margin: 19px 16px 0;
    font:
      600 17px -apple-system,
      BlinkMacSystemFont,
      'Barlow-SemiBold';
    line-height: 22px;
  }
  p {
    margin: 4px 16px 18px;
    font-size: 13px;
    line-height: 17px;
    white-space: pre-line;
  }
}

.alert-buttons {
  --separator: 1px solid light-dark(#3c3c432e, #545458a6);
  display: flex;

  &[data-stacked='true'] {
    flex-direction: column;
  }
  button {
    flex: 1;
    min-height: 44px;
    border-top: var(--separator);
    color: light-dark(#007aff, #0a84ff);
    font-size: 17px;
  }
  &[data-stacked='false'] button + button {
    border-left: var(--separator);
  }
  button[data-destructive='true'] {
    color: light-dark(#ff3b30, #ff453a);
  }
  button:active {
    background: #78788033;
  }
}
