/** Colors of the drawings on Home and the hubs. They never carry text. */
export const artworkColors = {
  skyMiddle: '#27403A',
  skyLow: '#7C7A52',
  horizon: '#E2AE63',
  sun: '#F6DFA8',
  farRidge: '#56674F',
  nearRidge: '#354C3C',
  treeLine: '#1D3025',
  foreground: '#11180F',
  lakeTop: '#5F8683',
  lakeMiddle: '#2A4B50',
  cream: '#F1E8D6',
  buff: '#DDBE8C',
  tan: '#B98B58',
  bark: '#6B4A2E',
  ember: '#D9682F',
  red: '#B8402F',
  olive: '#6F8A4E',
  darkOlive: '#47603A',
  leaf: '#8FB073',
  slate: '#8793A0',
  darkSlate: '#5B6673',
  ink: '#14161A',
} as const;

/** Each `ground` keeps a contrast of 4.5:1 with the main and supporting text, and with its `accent`. */
export const hubColors = {
  fish: { ground: '#12405C', accent: '#8FCDF5' },
  hunt: { ground: '#5A3016', accent: '#F5B372' },
  explore: { ground: '#234A2C', accent: '#B2D69A' },
  rideAndBoat: { ground: '#124A49', accent: '#8ADBD0' },
  science: { ground: '#43345A', accent: '#D2BDF0' },
} as const;
