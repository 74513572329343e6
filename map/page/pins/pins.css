.pin {
  display: block;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  font: inherit;
  cursor: pointer;
}

.pin:active {
  opacity: 0.7;
}

.pin svg {
  display: block;
  overflow: visible;
  pointer-events: none;
}

.pin .shadow {
  fill: rgb(20 30 20 / 28%);
}

.pin .disc {
  stroke: white;
  stroke-width: 2;
  stroke-linejoin: round;
}

.pin .ring {
  fill: none;
  stroke-linecap: round;
}

.pin .ring-casing {
  stroke: #7a4a10;
}

.pin text {
  font-size: 13px;
  font-weight: 700;
  text-anchor: middle;
}

.law-mark {
  stroke: white;
  stroke-width: 1.5;
}

.law-mark path {
  stroke-width: 2;
  stroke-linecap: round;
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
