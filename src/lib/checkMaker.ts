import { z } from 'zod';

const uuid = z.guid('a 128-bit UUID');
const webPage = z.url({ protocol: /^https$/, error: 'an HTTPS address' });

const makerSchema = z.object({
  serviceUuid: uuid,
  frameCharacteristicUuid: uuid,
  // With its eight digits, a serial has 32 characters at most.
  serialPrefix: z.string('up to 24 capitals, digits or hyphens').regex(/^[A-Z0-9-]{0,24}$/),
  links: z.object(
    {
      support: z.url({ protocol: /^(https|mailto)$/, error: 'an HTTPS or mailto: address' }),
      privacy: webPage,
      appStore: webPage,
      playStore: webPage,
    },
    'the support, privacy, appStore and playStore addresses',
  ),
});

const EXAMPLE_HOST = /[./@]example(\.(com|net|org))?([/?#:]|$)/;

/** Throws with all that is wrong in maker.json. A build for a store may not keep the examples. */
export function checkMaker(maker: unknown, { forStore }: { forStore: boolean }): void {
  const { data, error } = makerSchema.safeParse(maker);
  const examples = Object.entries(data?.links ?? {}).filter(
    ([, url]) => forStore && EXAMPLE_HOST.test(url),
  );
  const faults = [
    ...(error?.issues ?? []).map(({ path, message }) => `set ${path.join('.')} to ${message}`),
    ...examples.map(([name]) => `set links.${name} to your own address`),
  ];
  if (faults.length > 0) throw new Error(`In maker.json, ${faults.join('; ')}.`);
}
