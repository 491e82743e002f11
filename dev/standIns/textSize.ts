import { Dimensions } from 'react-native';
import { maxTextScaleOf } from '../../src/lib/theme';

/** A browser has no text size setting that reaches the app, so this acts as a phone's would. */
export function applyTextScale(fontScale: number): void {
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!(rule instanceof CSSStyleRule) || rule.selectorText.startsWith('#workbench')) continue;
    for (const size of ['fontSize', 'lineHeight'] as const) {
      if (rule.style[size].endsWith('px')) {
        const px = parseFloat(rule.style[size]);
        const most = size === 'fontSize' ? maxTextScaleOf(px) : fontScale;
        rule.style[size] = `${px * Math.min(fontScale, most)}px`;
      }
    }
  }
  const report = (): unknown => Object.assign(Dimensions.get('window'), { fontScale });
  report();
  Dimensions.addEventListener('change', report);
}
