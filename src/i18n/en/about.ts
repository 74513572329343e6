export const about = {
  title: 'About',
  version: 'Version {{version}}',
  call: 'Call',
  email: 'Email',
  mapData: 'Map data',
  software: 'Type, icons and map software',
  credits: {
    publicSans: {
      subject: 'Public Sans',
      attribution: 'The Public Sans Project Authors, SIL Open Font License 1.1',
    },
    bitter: {
      subject: 'Bitter',
      attribution: 'The Bitter Project Authors, SIL Open Font License 1.1',
    },
    icons: { subject: 'Material Design Icons', attribution: 'Pictogrammers, Apache License 2.0' },
    map: { subject: 'Leaflet and Protomaps', attribution: 'Their contributors, BSD licenses' },
  },
  privacy: {
    title: 'Privacy',
    heading: 'Your spots stay yours',
    summary: 'Pinewater has no ads and no trackers. Here is what it keeps, and why.',
    topics: {
      location: {
        title: 'Your location',
        body: 'Your phone works out what is near you, so browsing sends your location to no one. A position reaches the agency only when you put it in a turkey tag or an observation.',
      },
      profile: {
        title: 'Your profile',
        body: 'The agency keeps your email, name, birth date, address, phone and residency, to issue licenses and to reach you about them. It also keeps the name and birth date of anyone you sign up for a course.',
      },
      reports: {
        title: 'Tags and observations',
        body: 'They go to the agency with their place and time, linked to your account. Other users never see them. Photos lose their hidden location data before they leave your phone.',
      },
      payments: {
        title: 'Payments',
        body: 'You pay on the agency’s payment page. Your card details never pass through this app.',
      },
      phone: {
        title: 'On this phone',
        body: 'Your licenses, records and unsent reports are saved here so that they work with no signal. Signing out hides them until you sign in again.',
      },
      deletion: {
        title: 'Deleting your account',
        body: 'You can do it at any time, from Account. It erases your profile, observations, photos and course registrations. The law requires the agency to keep licenses, orders, harvest tags and vehicle registrations.',
      },
    },
  },
} as const;
