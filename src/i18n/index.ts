import { createInstance } from 'i18next';
import { about } from './en/about';
import { account } from './en/account';
import { common } from './en/common';
import { courses } from './en/courses';
import { home } from './en/home';
import { laws } from './en/laws';
import { map } from './en/map';
import { mapCanvas } from './en/mapCanvas';
import { outbox } from './en/outbox';
import { placeDetail } from './en/placeDetail';
import { science } from './en/science';
import { store } from './en/store';
import { tagging } from './en/tagging';
import { vehicles } from './en/vehicles';
import { wallet } from './en/wallet';

const english = {
  translation: {
    about,
    account,
    common,
    courses,
    home,
    laws,
    map,
    mapCanvas,
    outbox,
    placeDetail,
    science,
    store,
    tagging,
    vehicles,
    wallet,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof english;
  }
}

/** Components use `useTranslation`; services call `i18n.t`. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: english },
  // React Native draws strings as text, never as markup.
  interpolation: { escapeValue: false },
});
