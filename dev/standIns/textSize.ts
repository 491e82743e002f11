import { Dimensions } from 'react-native';
import { maxTextScaleOf } from '../../src/lib/theme';

function scaleText({ style }: CSSStyleRule, fontScale: number): void {
  for (const size of ['fontSize', 'lineHeight'] as const) {
    if (!style[size].endsWith('px')) continue;
    const px = parseFloat(style[size]);
    const most = size === 'fontSize' ? maxTextScaleOf(px) : fontScale;
    style[size] = `${px * Math.min(fontScale, most)}px`;
  }
}

/**
 * A browser has no text size setting that reaches the app, so this acts as a phone's would. Call it
 * before the first screen: it scales each style as the app adds it.
 */
export function applyTextScale(fontScale: number): void {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (...given) {
    const place = insertRule.apply(this, given);
    const rule = this.cssRules[place];
    if (rule instanceof CSSStyleRule) scaleText(rule, fontScale);
    return place;
  };
  const report = (): unknown => Object.assign(Dimensions.get('window'), { fontScale });
  report();
  Dimensions.addEventListener('change', report);
}
