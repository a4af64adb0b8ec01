.activity {
  box-sizing: border-box;
  width: 100%;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 16px 18px;
  border-radius: 22px;
  background: #133e87;
  color: #fff;
  font: 16px 'Barlow-SemiBold';
  text-align: left;
}

.activity-header {
  display: flex;
  align-items: center;
  gap: 8px;
}

.activity-avatar {
  display: grid;
  place-items: center;
  flex: none;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  outline: 1px solid #ffffff40;
}

.activity-title {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.activity-status {
  color: #b1f0f7;
  font-size: 14px;
}

.activity-metrics {
  --band-color: #b1f0f7;
  display: flex;
  align-items: flex-end;
  gap: 20px;

  &[data-band='near20'] {
    --band-color: #ffc24b;
  }
  &[data-band='near10'] {
    --band-color: #ffb3ab;
  }
}

.activity-metric {
  display: grid;
  gap: 2px;

  strong {
    font: 28px/1.1 'BarlowSemiCondensed-Bold';
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  small {
    margin-left: 3px;
    font-size: 0.5em;
    opacity: 0.75;
  }
  span {
    color: #c4d2e8;
    font-size: 12px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  &:first-child {
    flex: 1;
  }
  &:first-child strong {
    color: var(--band-color);
    font-size: 46px;
    line-height: 1;
  }
}

.activity progress {
  appearance: none;
  width: 100%;
  height: 6px;
  margin: 6px 0 2px;
  border: 0;
  border-radius: 3px;
  overflow: hidden;
  background: #ffffff33;

  &::-webkit-progress-bar {
    background: none;
  }
  &::-webkit-progress-value {
    background: #5fd6ec;
  }
  &::-moz-progress-bar {
    background: #5fd6ec;
  }
}
