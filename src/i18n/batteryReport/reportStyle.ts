import { PALETTES } from '../../lib/theme';
import { Html } from '../html';

const { main, third, outline, page, accent, good, middling, low, critical } = PALETTES.light;

/** Sized by the page's width, since phones and browsers differ in how many pixels that is. */
export const REPORT_STYLE = new Html(`<style>
  @page { size: A4; margin: 0 }
  * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact }
  body { padding: 5vw 6.5vw 0; font: 1.45vw/1.4 Inter, Roboto, Helvetica, Arial, sans-serif; color: ${main}; overflow-wrap: anywhere }
  header { display: flex; justify-content: space-between; padding-bottom: .6em; border-bottom: .25em solid ${accent} }
  h1 { margin-top: .5em; font-size: 2.1em; line-height: 1.2 }
  h2 { margin: 1.4em 0 .4em; font-size: 1.1em }
  big { display: block; font-size: 1.5em; font-weight: 700 }
  footer { margin-top: 1.6em; font-size: .85em; color: ${third} }
  table { width: 100%; border-collapse: collapse }
  td { padding: .3em .8em .3em 0; border-top: 1px solid ${outline}; vertical-align: top; overflow-wrap: normal }
  td:last-child { padding-right: 0; text-align: right }
  svg { display: block; width: 100%; font-size: 10px; fill: ${third} }
  path { fill: none; stroke-width: 1.6; stroke-linecap: round; stroke-linejoin: round }
  .verdict { margin: 1.2em 0 .8em; padding: .8em 1.1em; border-left: .4em solid; border-radius: .5em; background: ${page} }
  .verdict p { color: ${main} }
  .pair, .tiles { display: flex }
  .pair > *, .tiles > * { flex: 1; min-width: 0 }
  .pair > * + * { margin-left: 2.4em }
  .tiles > * { padding: .7em .9em; border: 1px solid ${outline}; border-radius: .5em }
  .tiles > * + * { margin-left: .8em }
  .good { color: ${good} } .middling { color: ${middling} } .low { color: ${low} }
  .critical { color: ${critical} } .third { color: ${third} }
</style>`);
