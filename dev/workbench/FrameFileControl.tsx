import { useState, type ReactElement } from 'react';
import type { FakeSensor } from '../../test/fakes/fakeSensorLink';
import { parseFrameFile } from '../../test/fakes/frames';
import { changeSensor } from '../standIns/surroundings';

export function FrameFileControl({
  sensor: { serial, recording },
}: {
  sensor: FakeSensor;
}): ReactElement {
  const [problem, setProblem] = useState('');
  async function load(file: File | undefined): Promise<void> {
    try {
      setProblem('');
      changeSensor(serial, { recording: file && parseFrameFile(await file.text()) });
    } catch (error) {
      setProblem((error as Error).message);
    }
  }
  if (recording) {
    return (
      <p>
        The next connection plays {recording.length} frames.{' '}
        <button onClick={() => load(undefined)}>Eject</button>
      </p>
    );
  }
  return (
    <label>
      Play a frame file
      <input type="file" onChange={({ target }) => load(target.files?.[0])} />
      {problem && <span role="alert">{problem}</span>}
    </label>
  );
}
