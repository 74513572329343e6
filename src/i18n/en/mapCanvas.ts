export const mapCanvas = {
  label: 'Map',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  failure: 'The map stopped working',
  reload: 'Reload map',
  key: { week: 'This week', month: 'This month', older: 'Older' },
  page: {
    credit: '© OpenStreetMap contributors',
    places: 'places',
    kilometers: 'km',
    specialLaw: 'Special law',
    freshness: {
      week: 'Stocked this week',
      month: 'Stocked this month',
      older: 'Stocked over a month ago',
    },
  },
  picker: {
    mapLabel: 'Map for choosing a spot',
    searchTown: 'Jump to a town',
    noTown: 'No town by that name. Check the spelling, or try a town nearby.',
    noPosition: 'No spot chosen yet',
    instructions: 'Drag the map, or tap a spot.',
    outsideRegion: 'Outside {{region}}',
    confirm: 'Use this spot',
  },
} as const;
