button,
select {
  border: 0;
  border-radius: 9px;
  background: var(--track);
  color: inherit;
  font: 14px 'Barlow-SemiBold';
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

select {
  width: 180px;
  padding: 7px 8px;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 38px;
}

.pace-field {
  display: grid;
  grid-template-columns: auto auto;
  justify-content: space-between;
  align-items: baseline;
  margin-bottom: 6px;

  strong {
    font: 28px 'BarlowSemiCondensed-Bold';
    font-variant-numeric: tabular-nums;
  }
  input {
    grid-column: 1 / -1;
    margin: 4px 0 0;
    accent-color: var(--primary);
    cursor: pointer;
  }
  small {
    color: var(--secondary-text);
  }
  small:last-child {
    text-align: right;
  }
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 11px;
  background: var(--track);

  button {
    padding: 6px 11px;
  }
}

.segments [aria-pressed='true'],
button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

[role='switch'] {
  appearance: none;
  width: 42px;
  height: 26px;
  margin: 0;
  padding: 2px;
  border-radius: 13px;
  background: light-dark(#c5d0de, #33445f);
  cursor: pointer;

  &::before {
    content: '';
    display: block;
    width: 22px;
    height: 22px;
    border-radius: 50%;
    background: #fff;
    transition: translate 0.15s;
  }
  &:checked {
    background: light-dark(#133e87, #2aa5bf);
  }
  &:checked::before {
    translate: 16px;
  }
}

.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-top: 6px;

  button {
    height: 36px;
  }
  .primary {
    grid-column: 1 / -1;
  }
  .destructive {
    color: var(--destructive);
  }
}
