.pin {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
  padding: 0;
  margin: -22px;
  border: 0;
  border-radius: 50%;
  background: none;
  font: inherit;
  cursor: pointer;
}

.pin:active {
  opacity: 0.7;
}

.pin.selected::before {
  content: '';
  position: absolute;
  top: 34px;
  left: 10px;
  border: solid transparent;
  border-width: 20px 12px 0;
  border-top-color: #1e3a2b;
}

.disc {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  border: 2px solid white;
  border-radius: 50%;
  background: currentcolor;
  box-shadow: 0 1px 0 1px rgb(20 30 20 / 25%);
  pointer-events: none;
}

.disc svg {
  width: 72%;
  fill: white;
}

.disc.cluster {
  border: 2.5px solid;
  background: white;
  box-shadow:
    0 0 0 1px white,
    0 1px 0 2px rgb(20 30 20 / 20%);
  font-size: 13px;
  font-weight: 700;
}

/* A whole ring for this week and its lower half for this month, as in the app's FreshnessSymbol. */
.stocked-week::before,
.stocked-month::before {
  content: '';
  position: absolute;
  inset: -6px;
  border: 3px solid var(--freshness-color);
  border-radius: 50%;
}

.stocked-month::before {
  top: 50%;
  border-top: 0;
  border-radius: 0 0 40px 40px;
}

.special-law::after {
  content: '!';
  position: absolute;
  top: -7px;
  right: -7px;
  width: 13px;
  border: 1.5px solid white;
  border-radius: 50%;
  background: var(--special-law-color);
  color: white;
  font-size: 12px;
  font-weight: 700;
  line-height: 13px;
}

.user-dot,
.user-accuracy {
  color: #1a66f0;
  fill: currentcolor;
  stroke: currentcolor;
}

.user-dot {
  box-sizing: border-box;
  border: 3px solid white;
  border-radius: 50%;
  background: currentcolor;
  box-shadow:
    0 1px 3px rgb(0 0 0 / 45%),
    0 0 0 7px rgb(26 102 240 / 18%);
}
