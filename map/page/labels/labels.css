/* Above shapes (400) and below pins (600). */
.leaflet-labels-pane {
  z-index: 500;
}

/* Labels are placed for one zoom, and animating them slows a zoom's first frame. */
.leaflet-zoom-anim .leaflet-labels-pane {
  display: none;
}

.label {
  --halo: #f4f4e4;

  color: #23281d;
}

.label-text {
  position: absolute;
  text-align: center;
  white-space: pre;
  text-shadow:
    1px 1px var(--halo),
    1px -1px var(--halo),
    -1px 1px var(--halo),
    -1px -1px var(--halo),
    1.5px 0 var(--halo),
    -1.5px 0 var(--halo),
    0 1.5px var(--halo),
    0 -1.5px var(--halo);
}

.label-pin {
  --halo: white;

  color: #0c3c5c;
}

.label-town {
  color: #2b3024;
}

.label-village {
  color: #545a47;
}

.label-sea,
.label-lake,
.label-river {
  --halo: #dcedf0;

  color: #17527d;
}

.label-sea {
  --halo: transparent;

  color: #12466c;
}

.label-park {
  --halo: #e0ebcd;

  color: #2f5f2a;
}

.label-summit {
  --halo: #e6edd3;

  color: #65492a;
}

.label-territory,
.label-county {
  --halo: transparent;

  color: #5f634f;
}

/* The symbol at a label's anchor. */
.label-city::before,
.label-town::before,
.label-village::before,
.label-summit::before {
  content: '';
  position: absolute;
  transform: translate(-50%, -50%);
}

.label-city::before,
.label-town::before,
.label-village::before {
  width: 4px;
  height: 4px;
  border-radius: 50%;
  background: currentcolor;
  box-shadow: 0 0 0 1px var(--halo);
}

.label-city::before,
.label-town::before {
  border: 1.5px solid;
  background: white;
}

.label-city::before {
  border-width: 2.5px;
}

.label-summit::before {
  border: solid transparent;
  border-width: 0 5px 8px;
  border-bottom-color: currentcolor;
}

/* Route shields. */
.label-interstate .label-text,
.label-us .label-text,
.label-state .label-text {
  border-radius: 4px;
  background: #fffdf6;
  box-shadow: inset 0 0 0 1px #8d8a72;
  color: #4a503e;
  text-shadow: none;
}

.label-us .label-text {
  border-radius: 3px 3px 50% 50% / 3px 3px 60% 60%;
  box-shadow: inset 0 0 0 1.25px #3a4031;
  color: #23281d;
}

.label-interstate .label-text {
  padding-top: 2px;
  margin-top: -1px;
  border-radius: 4px 4px 50% 50% / 4px 4px 70% 70%;
  background: linear-gradient(#c0392f 4px, white 4px 5px, #27498f 5px);
  box-shadow: 0 0 0 1px white;
  color: white;
}
