const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** String children become text nodes, so they are never parsed as markup. */
export function createElement(className: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement('div');
  element.className = className;
  element.append(...children);
  return element;
}

/** `pathData` is on the 24-unit grid of Material Design icons. */
export function createIconElement(pathData: string): SVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.appendChild(document.createElementNS(SVG_NAMESPACE, 'path')).setAttribute('d', pathData);
  return icon;
}
