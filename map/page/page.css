@import 'leaflet/dist/leaflet.css';
@import './pins/pins.css';
@import './labels/labels.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body,
#map {
  background: #d9e5c3;
  font-family: -apple-system, Roboto, 'Noto Sans', sans-serif;
  line-height: 1;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

.footer {
  position: fixed;
  z-index: 1000;
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  padding: 4px 8px;
  color: #39422f;
  font-size: 12px;
  white-space: nowrap;
  pointer-events: none;
}

.footer > * {
  padding: 3px 5px;
  border-radius: 4px;
  background: rgb(250 249 240 / 82%);
}

.scale {
  display: flex;
  align-items: center;
}

.scale-bar {
  box-sizing: border-box;
  height: 6px;
  margin-right: 4px;
  border: 1.5px solid;
  border-top: 0;
}
