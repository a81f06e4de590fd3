.phone {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 56px);
  overflow: hidden;
  border-radius: 48px;
  background: var(--card);
  box-shadow:
    0 0 0 10px #0b0d0e,
    0 0 0 13px #59625f,
    0 30px 70px 6px rgb(0 30 28 / 35%);
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.phone:has(.locked) iframe {
  visibility: hidden;
}

.system-bars {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template: 54px / 1fr auto 1fr;
  place-items: center;
  color: light-dark(#000, #fff);
  font: 16px 'Inter-Bold';
  pointer-events: none;

  &.light {
    color-scheme: light;
  }

  &.dark {
    color-scheme: dark;
  }

  span {
    display: flex;
    align-items: center;
    gap: 7px;
  }

  .island {
    width: 120px;
    height: 34px;
    border-radius: 17px;
    background: #000;
  }

  &::after {
    content: '';
    position: absolute;
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
  }
}

.wallpaper {
  padding: 12px;
  border-radius: 14px;
  color: #fff;
  background: linear-gradient(165deg, #0b1f33, #0d4f4c 60%, #136b5f);
}

.locked {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 84px 12px 36px;
  font-size: 19px;

  time {
    margin-bottom: auto;
    font: 88px/1.1 'Inter-Bold';
    letter-spacing: -3px;
  }
}

.lock-items {
  display: grid;
  gap: 8px;
  width: 100%;
  max-height: 340px;
  overflow-y: auto;

  .nothing {
    padding: 22px 0;
    font-size: 14px;
    text-align: center;
  }
}

.lock-item {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 0 12px;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  color: inherit;
  background: rgb(0 0 0 / 38%);
  font: 14px/20px 'DMSans-Regular';
  text-align: left;
  overflow-wrap: anywhere;

  &:is(button) {
    cursor: pointer;
  }

  strong {
    font-family: 'DMSans-Bold';
  }

  > :nth-child(2) {
    grid-row: span 2;
  }

  [role='timer'] {
    align-self: center;
    color: #5eead4;
    font: 26px 'Inter-Bold';
    font-variant-numeric: tabular-nums;
  }

  &.unlock {
    display: block;
    margin-top: 16px;
    padding-inline: 32px;
  }
}
