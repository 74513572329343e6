import type * as L from 'leaflet';
import type { MapInsets, MapText } from '../protocol';
import type { Box } from './box';
import { createElement } from './createElement';

const MAX_SCALE_WIDTH_PIXELS = 56;
const SCALE_STEPS_KM = [200, 100, 50, 20, 10, 5, 2, 1, 0.5];
const MIN_SCALE_STEP_KM = 0.2;
const FOOTER_HEIGHT_PIXELS = 24;

/** The scale bar and the credit, along the bottom of the area inside the insets. */
export function createFooter(map: L.Map, text: MapText) {
  const scaleBar = createElement('scale-bar');
  const scaleText = document.createTextNode('');
  const scale = createElement('scale', scaleBar, scaleText);
  const footer = createElement('footer', scale, createElement('credit', text.credit));

  return {
    /** Returns the area that labels must avoid. */
    draw({ right, bottom, left }: MapInsets): Box[] {
      const center = map.project(map.getCenter());
      const kmPerPixel = map.distance(map.getCenter(), map.unproject(center.add([1, 0]))) / 1000;
      const stepKm =
        SCALE_STEPS_KM.find(km => km / kmPerPixel <= MAX_SCALE_WIDTH_PIXELS) ?? MIN_SCALE_STEP_KM;
      scaleBar.style.width = `${Math.round(stepKm / kmPerPixel)}px`;
      scaleText.data = `${stepKm} ${text.kilometers}`;
      footer.style.inset = `auto ${right}px ${bottom}px ${left}px`;
      if (!footer.isConnected) document.body.append(footer);

      const size = map.getSize();
      const y = center.y + size.y / 2 - bottom - FOOTER_HEIGHT_PIXELS / 2;
      return [{ x: center.x, y, width: size.x, height: FOOTER_HEIGHT_PIXELS }];
    },
  };
}
