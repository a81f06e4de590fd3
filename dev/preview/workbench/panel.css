.workbench {
  --card: light-dark(#fff, #17211f);
  --line: light-dark(#d5dfdc, #2e3c39);
  --muted: light-dark(#51625e, #9db0ab);
  --accent: light-dark(#0f766e, #2dd4bf);
  --danger: light-dark(#b91c1c, #fca5a5);
  display: flex;
  justify-content: center;
  gap: 48px;
  height: 100%;
  padding: 0 16px 0 40px;
  color-scheme: light dark;
  color: light-dark(#10201d, #e8f1ef);
  background: light-dark(#e8efed, #0c1211);
  font: 14px/1.4 'DMSans-Regular';
}

.panel {
  flex: 0 1 720px;
  align-content: safe center;
  padding: 20px 8px 6px;
  overflow-y: auto;

  h1,
  h2,
  p {
    margin: 0;
  }

  h1 {
    font: 24px 'DMSans-Bold';
  }

  h2 {
    font: 16px 'DMSans-Bold';
  }

  p {
    color: var(--muted);
  }

  [role='alert'] {
    color: var(--danger);
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }

  summary {
    line-height: 44px;
    cursor: pointer;
  }

  button:not(.lock-item),
  .button,
  select,
  [type='datetime-local'] {
    box-sizing: border-box;
    min-width: 44px;
    height: 44px;
    padding: 0 9px;
    border: 1px solid var(--line);
    border-radius: 12px;
    color: inherit;
    background: var(--card);
    font: 14px 'DMSans-Medium';
    white-space: nowrap;
    cursor: pointer;

    &:hover,
    &:focus-within {
      border-color: var(--accent);
    }

    &:disabled {
      opacity: 0.5;
      cursor: default;
    }

    &.primary {
      border-color: transparent;
      color: var(--card);
      background: var(--accent);
    }

    &[aria-pressed='true'] {
      border-color: transparent;
      color: var(--card);
      background: var(--danger);
    }
  }

  select {
    width: 190px;
  }

  [type='checkbox'] {
    width: 22px;
    height: 22px;
    accent-color: var(--accent);
  }
}

.button {
  position: relative;
  align-content: center;
  text-align: center;

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    pointer-events: none;
  }
}

.cards {
  margin-top: 14px;
  columns: 330px;
  column-gap: 14px;

  &[inert] {
    opacity: 0.5;
  }
}

.card {
  display: grid;
  gap: 8px;
  margin-bottom: 14px;
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
  break-inside: avoid;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
}

details .row {
  margin-top: 6px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;

  > * {
    flex: auto;
  }
}
