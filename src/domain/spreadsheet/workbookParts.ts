import { unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';
import { UnreadableFile } from './table';

export const MB = 1024 * 1024;
const MOST_UNPACKED_MB = 20;

/** Fixed, and cut from the bytes: Hermes copies a string each time that it is sliced. */
const BYTES_PER_STEP = 32 * 1024;

/** Awaited between steps with the share that is done. It may let the screen draw, or throw to stop. */
export type OnProgress = (share: number) => void | Promise<void>;

/** Names come without their namespace prefix. */
export interface XmlVisitor {
  open?(name: string, attributes: Partial<Record<string, string>>): void;
  /** With the text of an element that holds no other. */
  close?(name: string, text: string): void;
}

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

/** The XML files in an xlsx archive. */
export class WorkbookParts {
  private totalBytes = 0;
  private bytesRead = 0;

  constructor(
    private readonly archive: Uint8Array,
    private readonly onProgress: OnProgress,
  ) {
    unzipSync(archive, {
      filter: ({ name, originalSize }) => {
        if (!name.includes('/media/')) this.totalBytes += originalSize;
        return false;
      },
    });
    if (this.totalBytes > MOST_UNPACKED_MB * MB) {
      throw new UnreadableFile({ code: 'tooBigUnpacked', limit: MOST_UNPACKED_MB });
    }
  }

  /** Throws if the part is missing or is not XML. */
  async visit(path: string, visitor: XmlVisitor): Promise<void> {
    const [bytes = new Uint8Array()] = Object.values(
      unzipSync(this.archive, {
        filter: ({ name, originalSize }) =>
          name === path && originalSize <= this.totalBytes - this.bytesRead,
      }),
    );
    const parser = new SaxesParser({ xmlns: false, position: false });
    let text = '';
    parser.on('text', (more) => (text += more));
    parser.on('cdata', (more) => (text += more));
    parser.on('opentag', ({ name, attributes }) => {
      text = '';
      visitor.open?.(localName(name), attributes);
    });
    parser.on('closetag', ({ name }) => visitor.close?.(localName(name), text));

    const decoder = new TextDecoder();
    for (let at = 0; at < bytes.length; at += BYTES_PER_STEP) {
      const chunk = bytes.subarray(at, at + BYTES_PER_STEP);
      parser.write(decoder.decode(chunk, { stream: true }));
      this.bytesRead += chunk.length;
      await this.onProgress(this.bytesRead / this.totalBytes);
    }
    parser.close();
  }

  /** The parts that a part refers to. Those of '' are the archive's own. */
  async relationsOf(path: string): Promise<{ id: string; kind: string; path: string }[]> {
    const folder = path.slice(0, path.lastIndexOf('/') + 1);
    const relations: { id: string; kind: string; path: string }[] = [];
    await this.visit(`${folder}_rels/${path.slice(folder.length)}.rels`, {
      open(name, { Id = '', Type = '', Target = '' }) {
        if (name !== 'Relationship') return;
        const target = Target.startsWith('/') ? Target.slice(1) : folder + Target;
        relations.push({ id: Id, kind: Type.slice(Type.lastIndexOf('/') + 1), path: target });
      },
    });
    return relations;
  }
}
