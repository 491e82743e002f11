import type { FastifyInstance, FastifyReply } from 'fastify';
import type { LanguageCode } from '../../../src/domain/records/profile';
import { escapeHtml } from '../../../src/i18n/html';

/** An input's attributes. One without a label is hidden. */
type Field = { label?: string; name: string } & Record<string, string>;

/** All of it is text, and is escaped. */
export interface Page {
  language: LanguageCode;
  title: string;
  paragraphs: string[];
  problem?: string;
  /** Posted to the page's own address. */
  form?: { fields?: Field[]; button: string };
  /** The label of a link that opens the page afresh. */
  startOver?: string;
}

const STYLE = `
  :root { color-scheme: light dark; --page: #F5F5FA; --card: #FFF; --text: #14142B; --line: #62627A; --alarm: #B8232F }
  @media (prefers-color-scheme: dark) { :root { --page: #0D0D1A; --card: #1A1A2E; --text: #F0F0F7; --line: #9C9CB4; --alarm: #FF6B6B } }
  * { box-sizing: border-box }
  body { margin: 0; padding: 20px; background: var(--page); color: var(--text); font: 1rem/1.5 Inter, system-ui, sans-serif }
  main { max-width: 28rem; margin: 8vh auto; padding: 24px; border-radius: 16px; background: var(--card); overflow-wrap: anywhere }
  h1 { margin: 4px 0 0; font-size: 1.6rem; line-height: 1.2; font-weight: 800 }
  b, label { font-size: .875rem; font-weight: 600 }
  input, button { display: block; width: 100%; min-height: 48px; margin-top: 8px; padding: 0 14px; font: inherit; font-size: 1rem }
  input { border: 1px solid var(--line); border-radius: 10px; background: none; color: inherit; font-weight: 400 }
  button { margin-top: 16px; border: 0; border-radius: 12px; background: #FFB020; color: #1A1200; font-weight: 700; cursor: pointer }
  a { display: block; margin-top: 8px; padding: 12px; color: inherit; text-align: center }
  [role=alert] { color: var(--alarm); font-weight: 600 }`;

function fieldHtml({ label, ...field }: Field): string {
  const attributes = Object.entries(field)
    .map(([name, value]) => `${name}="${escapeHtml(value)}"`)
    .join(' ');
  return label
    ? `<label>${escapeHtml(label)}<input ${attributes} required></label>`
    : `<input type="hidden" ${attributes}>`;
}

export function sendPage(
  reply: FastifyReply,
  { language, title, paragraphs, problem, form, startOver }: Page,
): FastifyReply {
  const parts = [
    `<!doctype html><html lang="${language}"><title>${escapeHtml(title)} · Cranklight</title>`,
    `<meta name="viewport" content="width=device-width, initial-scale=1"><style>${STYLE}</style>`,
    `<main><b>Cranklight</b><h1>${escapeHtml(title)}</h1>`,
    ...paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`),
    problem && `<p role="alert">${escapeHtml(problem)}</p>`,
    form &&
      `<form method="post">${(form.fields ?? []).map(fieldHtml).join('')}<button>${escapeHtml(form.button)}</button></form>`,
    startOver && `<a href="?">${escapeHtml(startOver)}</a>`,
    '</main></html>',
  ];
  return reply.type('text/html; charset=utf-8').send(parts.join('\n'));
}

/** Routes for a browser: they take forms, which the API does not, and stay out of its description. */
export function servePages(
  app: FastifyInstance,
  addRoutes: (pages: FastifyInstance) => void,
): void {
  app.register(async (pages) => {
    pages.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_, text, done) => done(null, Object.fromEntries(new URLSearchParams(text))),
    );
    pages.addHook('onRoute', (route) => void (route.schema = { ...route.schema, hide: true }));
    addRoutes(pages);
  });
}
